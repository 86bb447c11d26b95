import type { RandomSource } from '@domain/device/random-source';
import type { Repositories } from '@domain/repositories';
import type { Database } from './database';
import { createSqlCollectionRepository } from './sql-collection-repository';
import { createSqlCookbookRepository } from './sql-cookbook-repository';
import { createSqlDraftRepository } from './sql-draft-repository';
import { createSqlEntitlementRepository } from './sql-entitlement-repository';
import { createSqlMealPlanRepository } from './sql-meal-plan-repository';
import { createSqlPhotoRepository } from './sql-photo-repository';
import { createSqlRecipeRepository } from './sql-recipe-repository';
import { createSqlSettingsRepository } from './sql-settings-repository';
import { createSqlTagRepository } from './sql-tag-repository';

export function createSqlRepositories(database: Database, random: RandomSource): Repositories {
  return {
    recipes: createSqlRecipeRepository(database, random),
    photos: createSqlPhotoRepository(database),
    tags: createSqlTagRepository(database, random),
    cookbooks: createSqlCookbookRepository(database),
    mealPlan: createSqlMealPlanRepository(database),
    collection: createSqlCollectionRepository(database),
    drafts: createSqlDraftRepository(database),
    settings: createSqlSettingsRepository(database),
    entitlement: createSqlEntitlementRepository(database),
  };
}
