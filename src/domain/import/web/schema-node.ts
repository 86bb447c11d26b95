/** A schema.org item, from JSON-LD or microdata. Sites give any property any shape. */
export type SchemaNode = Record<string, unknown>;

// The current name of each Recipe property, then those of older vocabularies that sites still use.
export const INGREDIENT_PROPERTIES = ['recipeIngredient', 'ingredients', 'ingredient'];
export const INSTRUCTION_PROPERTIES = ['recipeInstructions', 'instructions', 'step'];

export function isSchemaNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the values of a property, which holds nothing, one value, an array or an array of arrays. */
export function listValues(property: unknown): unknown[] {
  return [property ?? []].flat(2);
}

/** Matches `typeName` in any case, also as "schema:Recipe" or "https://schema.org/Recipe". */
export function hasSchemaType(node: SchemaNode, typeName: string): boolean {
  return listValues(node['@type']).some(
    (type) => typeof type === 'string' && normalizeTerm(type) === typeName.toLowerCase(),
  );
}

/** Returns the name of a type or property in lower case and without its vocabulary prefix. */
export function normalizeTerm(term: string): string {
  return term.trim().toLowerCase().split(/[/:#]/).filter(Boolean).at(-1) ?? '';
}

/** Returns every node in `root`, the least nested first. It iterates, so depth cannot overflow the stack. */
export function collectSchemaNodes(root: unknown): SchemaNode[] {
  const queue = [root];
  for (const value of queue) {
    for (const child of Object.values(value ?? {})) {
      if (typeof child === 'object') queue.push(child);
    }
  }
  return queue.filter(isSchemaNode);
}
