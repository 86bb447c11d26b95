import { startNewDraft } from '@application/drafts/start-draft';
import { readClipboardText } from '@application/import/read-clipboard';
import type { Failure } from '@domain/failure';
import { replaceSourceUrl } from '@domain/import/imported-recipe';
import { isPastedTextTooLong, parseRecipeText } from '@domain/import/parse-recipe-text';
import { useCloseWhenCovered } from '@presentation/capture/use-close-when-covered';
import { useDraftGuard } from '@presentation/capture/use-draft-guard';
import { useAppContext } from '@presentation/hooks/use-app-context';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { useState } from 'react';

interface PasteImport {
  text: string;
  failure: Failure | null;
  changeText: (text: string) => void;
  appendClipboardText: () => Promise<void>;
  parseText: () => void;
}

export function usePasteImport({ navigation, route }: RootScreenProps<'PasteImport'>): PasteImport {
  const context = useAppContext();
  const { runWithoutDraft } = useDraftGuard();
  const [text, setText] = useState(route.params?.text ?? '');
  const [failure, setFailure] = useState<Failure | null>(null);
  const sourceUrl = route.params?.sourceUrl;
  const hasText = text.trim() !== '';

  useCloseWhenCovered(!hasText && sourceUrl === undefined);

  function changeText(newText: string): void {
    if (isPastedTextTooLong(newText)) return setFailure({ kind: 'pastedTextTooLong' });
    setText(newText);
    setFailure(null);
  }

  async function appendClipboardText(): Promise<void> {
    const result = await readClipboardText(context);
    if (result.status === 'failed') setFailure(result.failure);
    else changeText(hasText ? `${text.trimEnd()}\n\n${result.value}` : result.value);
  }

  function openEditor(): void {
    const recipe = parseRecipeText(text);
    void startNewDraft(context, {
      sourceKind: 'paste',
      recipe: sourceUrl === undefined ? recipe : replaceSourceUrl(recipe, sourceUrl),
    });
    navigation.replace('RecipeEditor');
  }

  return {
    text,
    failure,
    changeText,
    appendClipboardText,
    parseText: () => (hasText ? runWithoutDraft(openEditor) : setFailure({ kind: 'pastedTextEmpty' })),
  };
}
