export interface PhotoRepository {
  /** Returns those of `fileUris` that no recipe photo and no cookbook cover references. */
  filterUnreferenced(fileUris: readonly string[]): Promise<string[]>;
}
