/** The first amount of an ingredient line. `parsed` is false when the line has no readable amount. */
export interface ParsedIngredient {
  quantity: number | null;
  quantityMax: number | null;
  unit: string | null;
  item: string;
  parsed: boolean;
}
