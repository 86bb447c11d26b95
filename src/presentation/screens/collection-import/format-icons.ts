import type { CollectionFormat } from '@domain/collection-import/collection-item';
import type { IconName } from '@presentation/components/media/icon';

export const FORMAT_ICONS: Record<CollectionFormat, IconName> = {
  paprika: 'flame-outline',
  mela: 'nutrition-outline',
  recipeKeeper: 'book-outline',
  crouton: 'cube-outline',
  schemaOrg: 'cloud-outline',
  csv: 'grid-outline',
  keepspoon: 'restaurant-outline',
};
