export const COOKBOOK_NAME_MAX_LENGTH = 80;
export const MOSAIC_MAX_PHOTO_COUNT = 4;

export interface CookbookSummary {
  id: string;
  name: string;
  recipeCount: number;
  /** The fileUri of the chosen cover: a recipe's photo, or a gallery image that the cookbook owns. */
  coverPhotoUri: string | null;
  /** The first photo of each of the first recipes that have one. They replace a missing cover. */
  mosaicFileUris: string[];
}

/** A cookbook that contains some of a given set of recipes. */
export interface CookbookMembership {
  cookbookId: string;
  cookbookName: string;
  /** How many recipes of the set it contains. */
  memberCount: number;
}

/** A recipe photo that can become the cover. */
export interface CoverCandidate {
  fileUri: string;
  recipeTitle: string;
}
