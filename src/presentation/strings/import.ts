import type { ImportFailure } from '@domain/import/import-failure';
import type { FailureMessages } from './failure-messages';

export const importFailureMessages: FailureMessages<ImportFailure> = {
  invalidUrl: 'Enter a full web address',
  offline: "You're offline; web import needs a connection",
  hostUnreachable: 'Couldn’t reach that site; check the address',
  requestRefused: 'The site refused to share this page',
  pageNotFound: 'There’s no page at that address',
  serverError: 'The site is having trouble; try again later',
  requestTimeout: 'The page took more than 15 seconds to load',
  responseTooLarge: 'That page is larger than 5 MB',
  notWebPage: 'That address is a file, not a web page',
  noRecipeData: 'No recipe data found; paste the text instead',
  pastedTextTooLong: 'That’s more than 200,000 characters; paste one recipe at a time',
};
