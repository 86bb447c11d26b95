import { resolveUnitSystem } from '@application/recipes/resolve-unit-system';
import type { UnitSystem } from '@domain/ingredients/unit-system';
import { createBaseScale, type RecipeScale } from '@domain/recipes/recipe-scale';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useSettings } from '@presentation/hooks/use-settings';
import { useState } from 'react';
import { useStore } from 'zustand';

export interface RecipeFormat {
  scale: RecipeScale;
  setScale: (scale: RecipeScale) => void;
  unitSystem: UnitSystem;
  selectUnitSystem: (unitSystem: UnitSystem) => void;
}

/** The scale and the unit system, which last as long as the screen. */
export function useRecipeFormat(storedServings: number | null): RecipeFormat {
  const context = useAppContext();
  const { runWhenUnlocked } = useEntitlementGate();
  const defaultSystem = useSettings().unitSystem;
  const [selectedSystem, setSelectedSystem] = useState<UnitSystem | null>(null);
  // As a selector it runs again after a purchase or a refund.
  const unitSystem = useStore(context.stores.purchase, () =>
    resolveUnitSystem(context, selectedSystem ?? defaultSystem),
  );

  const baseScale = createBaseScale(storedServings);
  const [scale, setScale] = useState(baseScale);
  // The editor has changed the servings.
  if (scale.kind !== baseScale.kind || scale.base !== baseScale.base) setScale(baseScale);

  function selectUnitSystem(nextSystem: UnitSystem): void {
    if (nextSystem === 'original') setSelectedSystem(nextSystem);
    else runWhenUnlocked(() => setSelectedSystem(nextSystem));
  }

  return { scale, setScale, unitSystem, selectUnitSystem };
}
