import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { InstructionList } from '@presentation/components/lists/instruction-list';
import { describeFailure } from '@presentation/strings/failures';
import { restoreStrings } from '@presentation/strings/restore';
import { SPACING } from '@presentation/theme/tokens';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restore } from './use-restore';

export function FileStep({ restore: { failure, pickFile } }: { restore: Restore }): ReactNode {
  const navigation = useNavigation();
  const importAction = {
    label: restoreStrings.importInstead,
    onPress: () => navigation.dispatch(StackActions.popTo('CollectionImport')),
  };
  return (
    <ScreenBody
      // Remounting scrolls a new failure into view.
      key={failure?.kind}
      footer={<Button label={restoreStrings.pickFile} onPress={pickFile} />}
    >
      <View style={[styles.content, failure === null && styles.centered]}>
        {failure === null ? (
          // The wrapper keeps EmptyState from growing away from the instructions.
          <View>
            <EmptyState
              icon="time-outline"
              title={restoreStrings.pickTitle}
              message={restoreStrings.pickMessage}
            />
          </View>
        ) : (
          <Banner
            tone="error"
            message={describeFailure(failure)}
            action={failure.kind === 'notABackup' ? importAction : undefined}
          />
        )}
        <InstructionList steps={restoreStrings.steps} />
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  centered: { justifyContent: 'center' },
});
