import type { CollectionFormat } from '@domain/collection-import/collection-item';
import { Button } from '@presentation/components/buttons/button';
import { InstructionList } from '@presentation/components/lists/instruction-list';
import { Sheet } from '@presentation/components/sheets/sheet';
import { formatGuides, collectionImportStrings as strings } from '@presentation/strings/collection-import';
import type { ReactNode } from 'react';

interface FormatGuideSheetProps {
  format: CollectionFormat;
  onChooseFile: () => Promise<void>;
  onClose: () => void;
}

export function FormatGuideSheet({ format, onChooseFile, onClose }: FormatGuideSheetProps): ReactNode {
  const { guideTitle, steps } = formatGuides[format];
  return (
    <Sheet
      title={guideTitle}
      footer={<Button label={strings.chooseFile} onPress={onChooseFile} />}
      onClose={onClose}
    >
      <InstructionList steps={steps} />
    </Sheet>
  );
}
