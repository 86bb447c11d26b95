import { IconButton } from '@presentation/components/buttons/icon-button';
import { TextField } from '@presentation/components/inputs/text-field';
import { backupStrings } from '@presentation/strings/backup';
import type { ComponentProps, ReactNode } from 'react';

type PassphraseFieldProps = ComponentProps<typeof TextField> & {
  isVisible: boolean;
  /** Omit it where the button of another field controls this one too. */
  onToggleVisibility?: () => void;
};

export function PassphraseField({
  isVisible,
  onToggleVisibility,
  ...fieldProps
}: PassphraseFieldProps): ReactNode {
  return (
    <TextField
      secureTextEntry={!isVisible}
      // While the text is visible, the keyboard must still not correct it.
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        onToggleVisibility && (
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? backupStrings.hidePassphrase : backupStrings.showPassphrase}
            onPress={onToggleVisibility}
          />
        )
      }
      {...fieldProps}
    />
  );
}
