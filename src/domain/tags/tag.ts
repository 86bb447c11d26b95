export interface Tag {
  id: string;
  name: string;
}

export interface CountedTag extends Tag {
  recipeCount: number;
}
