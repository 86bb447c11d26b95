import { COLLECTION_FORMATS, type CollectionFormat } from '@domain/collection-import/collection-item';
import type { Failure } from '@domain/failure';
import { ImportIntroduction } from '@presentation/capture/import-introduction';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { AppText } from '@presentation/components/text/app-text';
import { formatGuides, collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeImportFailure } from './describe-import-failure';
import { FormatGuideSheet } from './format-guide-sheet';
import { FORMAT_ICONS } from './format-icons';

interface ChooseStepProps {
  failure: Failure | null;
  /** Replaces the button while a file is being read. */
  progress: ReactNode;
  onChooseFile: () => Promise<void>;
}

export function ChooseStep({ failure, progress, onChooseFile }: ChooseStepProps): ReactNode {
  const navigation = useNavigation();
  const [guideFormat, setGuideFormat] = useState<CollectionFormat | null>(null);
  const restoreAction = { label: strings.restoreBackup, onPress: () => navigation.navigate('RestoreBackup') };

  function chooseFileFromGuide(): Promise<void> {
    setGuideFormat(null);
    return onChooseFile();
  }

  return (
    <ScreenBody
      // Remounting scrolls a new failure into view.
      key={failure?.kind}
      footer={
        progress ?? (
          <Button label={failure ? strings.chooseAnotherFile : strings.chooseFile} onPress={onChooseFile} />
        )
      }
    >
      {failure === null ? (
        <ImportIntroduction icon="download-outline" message={strings.introduction} />
      ) : (
        <Banner
          message={describeImportFailure(failure)}
          action={failure.kind === 'backupNeedsRestore' ? restoreAction : undefined}
        />
      )}
      <Section label={strings.formatsLabel}>
        <RowGroup>
          {COLLECTION_FORMATS.map((format) => (
            <ListRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={formatGuides[format].name}
              value={formatGuides[format].fileTypes}
              isDisabled={progress !== null}
              onPress={() => setGuideFormat(format)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textSecondary">
          {strings.privacyNote}
        </AppText>
      </Section>
      {guideFormat !== null && (
        <FormatGuideSheet
          format={guideFormat}
          onChooseFile={chooseFileFromGuide}
          onClose={() => setGuideFormat(null)}
        />
      )}
    </ScreenBody>
  );
}
