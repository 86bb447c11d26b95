import type { CookbookFailure } from '@domain/cookbooks/cookbook-failure';
import type { FailureMessages } from './failure-messages';

export const cookbookFailureMessages: FailureMessages<CookbookFailure> = {
  cookbookNameTaken: 'You already have a cookbook with this name',
};
