import type { UnitSystem } from '@domain/ingredients/unit-system';

export const unitSystemLabels: Record<UnitSystem, string> = {
  original: 'Original',
  us: 'US',
  metric: 'Metric',
};
