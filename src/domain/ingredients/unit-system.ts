export const UNIT_SYSTEMS = ['original', 'us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
