import type { CollectionRepository } from './backup/collection-repository';
import type { CookbookRepository } from './cookbooks/cookbook-repository';
import type { DraftRepository } from './drafts/recipe-draft';
import type { MealPlanRepository } from './meal-plan/meal-plan-repository';
import type { PhotoRepository } from './photos/photo-repository';
import type { EntitlementRepository } from './purchases/entitlement';
import type { RecipeRepository } from './recipes/recipe-repository';
import type { SettingsRepository } from './settings/settings';
import type { TagRepository } from './tags/tag-repository';

/** A write that fails for lack of space rolls back and rejects with StorageFullError. */
export interface Repositories {
  recipes: RecipeRepository;
  photos: PhotoRepository;
  tags: TagRepository;
  cookbooks: CookbookRepository;
  mealPlan: MealPlanRepository;
  collection: CollectionRepository;
  drafts: DraftRepository;
  settings: SettingsRepository;
  entitlement: EntitlementRepository;
}
