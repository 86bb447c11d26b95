import { isPassphraseLongEnough, normalizePassphrase } from '@domain/backup/passphrase';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { backupFailureMessages, backupStrings } from '@presentation/strings/backup';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { PassphraseField } from './passphrase-field';

interface PassphraseSheetProps {
  onSubmit: (passphrase: string) => void;
  onClose: () => void;
}

function PassphraseForm({ onSubmit, onClose }: PassphraseSheetProps): ReactNode {
  const repetitionRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [passphrase, setPassphrase] = useState('');
  const [repetition, setRepetition] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const isLongEnough = isPassphraseLongEnough(passphrase);
  const isRepeated = normalizePassphrase(passphrase) === normalizePassphrase(repetition);

  function submitPassphrase(): void {
    setShowsErrors(true);
    if (isLongEnough && isRepeated) onSubmit(passphrase);
  }

  return (
    <>
      <Banner icon="key-outline" message={backupStrings.passphraseWarning} />
      <PassphraseField
        label={backupStrings.passphrase}
        placeholder={backupStrings.passphrasePlaceholder}
        value={passphrase}
        errorMessage={showsErrors && !isLongEnough ? backupFailureMessages.passphraseTooShort : null}
        isVisible={isVisible}
        onToggleVisibility={() => setIsVisible(!isVisible)}
        onChangeText={setPassphrase}
        onSubmitEditing={() => repetitionRef.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        autoFocus
      />
      <PassphraseField
        ref={repetitionRef}
        label={backupStrings.repeatPassphrase}
        value={repetition}
        errorMessage={showsErrors && isLongEnough && !isRepeated ? backupStrings.passphrasesDiffer : null}
        isVisible={isVisible}
        onChangeText={setRepetition}
        onSubmitEditing={submitPassphrase}
        enterKeyHint="done"
      />
      <SheetActions onCancel={onClose}>
        <Button label={backupStrings.submit} onPress={submitPassphrase} />
      </SheetActions>
    </>
  );
}

export function PassphraseSheet(props: PassphraseSheetProps): ReactNode {
  return (
    <Sheet title={backupStrings.passphraseTitle} onClose={props.onClose}>
      <PassphraseForm {...props} />
    </Sheet>
  );
}
