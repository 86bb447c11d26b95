import { countFilledRows } from '@domain/drafts/draft-rows';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { CompactRecipe } from '@presentation/components/recipes/compact-recipe';
import { unfinishedDraftStrings } from '@presentation/strings/capture';
import type { ReactNode } from 'react';

function formatDraftCaption({ baseUpdatedAt, ingredients, steps }: RecipeDraft): string {
  if (baseUpdatedAt !== null) return unfinishedDraftStrings.editedRecipeCaption;
  return unfinishedDraftStrings.formatNewRecipeCaption({
    ingredient: countFilledRows(ingredients),
    step: countFilledRows(steps),
  });
}

/** The cover, title and contents of a draft, so that the user knows what they resume or discard. */
export function DraftSummary({ draft }: { draft: RecipeDraft }): ReactNode {
  const recipe = {
    id: draft.recipeId,
    title: draft.title.trim() || unfinishedDraftStrings.untitled,
    coverFileUri: draft.photos[0]?.fileUri ?? null,
    servings: null,
    tagNames: [],
  };
  return <CompactRecipe recipe={recipe} caption={formatDraftCaption(draft)} />;
}
