import { SERVINGS_MAX, SERVINGS_MIN } from './recipe';

/** How much of a recipe to show. It is never stored. */
export interface RecipeScale {
  /** A recipe without servings is scaled by a multiplier. */
  kind: 'servings' | 'multiplier';
  /** The stored servings, or 1 for a multiplier. */
  base: number;
  target: number;
}

export const PRESET_SCALE_FACTORS = [0.5, 2, 3];

const FRACTIONAL_TARGETS = { servings: [SERVINGS_MIN, 0.5], multiplier: [SERVINGS_MIN, 0.5, 1.5] };

export function createBaseScale(servings: number | null): RecipeScale {
  const base = servings ?? 1;
  return { kind: servings === null ? 'multiplier' : 'servings', base, target: base };
}

export function getScaleFactor({ base, target }: RecipeScale): number {
  return target / base;
}

export function isScaled({ base, target }: RecipeScale): boolean {
  return target !== base;
}

/** The stepper visits the integers, a few fractions and `base`, so that it can always return there. */
function listNearbyTargets({ kind, base, target }: RecipeScale): number[] {
  const integers = [Math.ceil(target) - 1, Math.min(Math.floor(target) + 1, SERVINGS_MAX)];
  return [...FRACTIONAL_TARGETS[kind], base, ...integers]
    .filter((value) => value > 0)
    .sort((left, right) => left - right);
}

/** Returns the target one step up, or null at the limit. */
export function getNextTarget(scale: RecipeScale): number | null {
  return listNearbyTargets(scale).find((value) => value > scale.target) ?? null;
}

/** Returns the target one step down, or null at the limit. */
export function getPreviousTarget(scale: RecipeScale): number | null {
  return listNearbyTargets(scale).findLast((value) => value < scale.target) ?? null;
}
