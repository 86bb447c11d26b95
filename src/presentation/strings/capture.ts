import type { SourceKind } from '@domain/recipes/recipe';
import { formatCount } from './common';

export const addOptionStrings = {
  manual: { title: 'Manual', subtitle: 'Type it in yourself' },
  paste: { title: 'Paste', subtitle: 'A note, message or email' },
  url: { title: 'From web page', subtitle: 'Just the recipe, from a link' },
  photo: { title: 'From photo', subtitle: 'A card or a cookbook page' },
} satisfies Record<SourceKind, { title: string; subtitle: string }>;

export const unfinishedDraftStrings = {
  untitled: 'No title yet',
  editedRecipeCaption: 'Unsaved changes',
  /** Returns, for example, "Draft · 5 ingredients · 1 step". */
  formatNewRecipeCaption: (countsByNoun: Record<'ingredient' | 'step', number>): string => {
    const counts = Object.entries(countsByNoun).filter(([, count]) => count > 0);
    return ['Draft', ...counts.map(([noun, count]) => formatCount(count, noun))].join(' · ');
  },
  resume: 'Resume',
  resumeDraft: 'Resume draft',
  resumedAsNewRecipe: 'Opened as a new recipe, since the original was changed or deleted',
  discard: 'Discard',
  discardDraft: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardMessage: 'What you haven’t saved will be gone for good. Your saved recipes stay as they are.',
  keepDraft: 'Keep draft',
  guardTitle: 'Finish your draft first?',
  guardMessage: 'You can work on one recipe at a time, and this one isn’t saved yet.',
  discardAndContinue: 'Discard it and continue',
  notNow: 'Not now',
};

export const incomingShareStrings = {
  draftGuardMessage: 'What you shared will open as soon as this draft is saved or discarded.',
  queued: 'What you shared will open when you’re done here',
};
