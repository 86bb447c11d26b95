export type GalleryPickResult = { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'denied' };

export interface GalleryPicker {
  /** Opens the system picker. The URIs are in selection order and name files in a purgeable cache. */
  pickImages(options: { allowsMultiple: boolean }): Promise<GalleryPickResult>;
}
