import { SegmentedControl } from '@presentation/components/inputs/segmented-control';
import { Section } from '@presentation/components/layout/section';
import { AppText } from '@presentation/components/text/app-text';
import { pdfStrings } from '@presentation/strings/pdf';
import type { ReactNode } from 'react';

/** From about this many recipes, the size limit of a PDF visibly reduces its photos. */
const LONG_BOOK_MIN_RECIPE_COUNT = 200;

const PHOTO_OPTIONS = [
  { value: 'included', label: pdfStrings.withPhotos },
  { value: 'omitted', label: pdfStrings.withoutPhotos },
] as const;

interface PhotoOptionProps {
  includesPhotos: boolean;
  recipeCount: number;
  onChange: (includesPhotos: boolean) => void;
}

export function PhotoOption({ includesPhotos, recipeCount, onChange }: PhotoOptionProps): ReactNode {
  const hasHint = !includesPhotos || recipeCount >= LONG_BOOK_MIN_RECIPE_COUNT;
  return (
    <Section label={pdfStrings.photos}>
      <SegmentedControl
        label={pdfStrings.photos}
        options={PHOTO_OPTIONS}
        selectedValue={includesPhotos ? 'included' : 'omitted'}
        onSelect={(value) => onChange(value === 'included')}
      />
      {hasHint && (
        <AppText variant="caption" color="textSecondary">
          {includesPhotos ? pdfStrings.longBookHint : pdfStrings.withoutPhotosHint}
        </AppText>
      )}
    </Section>
  );
}
