import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../buttons/button';
import type { AppTextInputProps } from '../inputs/app-text-input';
import { TextField } from '../inputs/text-field';
import { AppText } from '../text/app-text';
import { Sheet } from './sheet';
import { SheetActions } from './sheet-actions';

interface TextPromptFormProps {
  message?: string;
  fieldLabel: string;
  initialText?: string;
  inputProps?: AppTextInputProps;
  submitLabel: string;
  submitVariant?: 'primary' | 'destructive';
  /** Returns the error to show beside the field, or null. Does not close the sheet by itself. */
  onSubmit: (text: string) => Promise<string | null> | string | null;
  onClose: () => void;
}

function TextPromptForm({
  message,
  fieldLabel,
  initialText = '',
  inputProps,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
}: TextPromptFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // An autocorrection arrives with Return, before the next render.
  const textRef = useRef(initialText);
  const submission = useExclusiveAction(async () => setErrorMessage(await onSubmit(textRef.current)));

  function changeText(nextText: string): void {
    textRef.current = nextText;
    setText(nextText);
    setErrorMessage(null);
  }

  return (
    <>
      {message !== undefined && (
        <AppText variant="callout" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      <TextField
        label={fieldLabel}
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submission.runAction}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        {...inputProps}
      />
      <SheetActions onCancel={onClose}>
        <Button
          variant={submitVariant}
          label={submitLabel}
          isDisabled={submission.isRunning}
          onPress={submission.runAction}
        />
      </SheetActions>
    </>
  );
}

/** Asks for one line of text. */
export function TextPromptSheet({ title, ...formProps }: TextPromptFormProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={formProps.onClose}>
      <TextPromptForm {...formProps} />
    </Sheet>
  );
}
