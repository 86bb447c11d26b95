import type { CollectionCounts } from '@domain/backup/collection';
import { Card } from '@presentation/components/layout/card';
import { RowContent } from '@presentation/components/lists/row-content';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import type { ReactNode } from 'react';

interface OrganizationCardProps {
  counts: CollectionCounts;
  detail: string;
}

/** The cookbooks and planned meals of a Keepspoon JSON export, if it has any. */
export function OrganizationCard({ counts, detail }: OrganizationCardProps): ReactNode {
  const title = strings.formatOrganization(counts);
  if (title === '') return null;
  return (
    <Card>
      <RowContent icon="book-outline" title={title} subtitle={detail} />
    </Card>
  );
}
