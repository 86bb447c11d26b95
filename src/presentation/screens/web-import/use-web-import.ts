import { importWebRecipe, type WebImportStage } from '@application/import/import-web-recipe';
import { readClipboardUrl } from '@application/import/read-clipboard';
import type { Failure } from '@domain/failure';
import { parseWebUrl } from '@domain/import/web-url';
import type { RecipeSummary } from '@domain/recipes/recipe';
import { useCloseWhenCovered } from '@presentation/capture/use-close-when-covered';
import { useDraftGuard } from '@presentation/capture/use-draft-guard';
import { showToast } from '@presentation/components/feedback/toast';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useLongOperation } from '@presentation/hooks/use-long-operation';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { describeFailure } from '@presentation/strings/failures';
import { webImportStrings } from '@presentation/strings/import';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

interface WebImport {
  urlText: string;
  /** Null while nothing is downloading. */
  stage: WebImportStage | null;
  failure: Failure | null;
  /** The saved recipe that has the same source. */
  duplicate: RecipeSummary | null;
  changeUrlText: (urlText: string) => void;
  pasteUrl: () => Promise<void>;
  startImport: () => void;
  cancelImport: () => void;
  importDuplicate: () => void;
  dismissDuplicate: () => void;
  openPasteImport: () => void;
}

function showImageFailure(failure: Failure): void {
  const { imageMissing } = webImportStrings;
  if (failure.kind === 'storageFull') showToast(`${describeFailure(failure)}. ${imageMissing}.`, 'danger');
  else showToast(imageMissing, 'info');
}

export function useWebImport({ navigation, route }: RootScreenProps<'WebImport'>): WebImport {
  const context = useAppContext();
  const { runWithoutDraft } = useDraftGuard();
  const { isRunning, progress, startOperation, cancelOperation } = useLongOperation<WebImportStage>();
  const [urlText, setUrlText] = useState(route.params?.url ?? '');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [duplicate, setDuplicate] = useState<RecipeSummary | null>(null);

  async function runImport({ allowsDuplicate }: { allowsDuplicate: boolean }): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    setDuplicate(null);
    const result = await startOperation((options) =>
      importWebRecipe(context, { urlText, allowsDuplicate }, options),
    );
    if (result.status === 'cancelled') return;
    if (result.status === 'failed') return setFailure(result.failure);
    if (result.value.kind === 'alreadySaved') return setDuplicate(result.value.recipe);
    if (result.value.imageFailure !== null) showImageFailure(result.value.imageFailure);
    navigation.replace('RecipeEditor');
  }

  function startImport(): void {
    runWithoutDraft(() => runImport({ allowsDuplicate: false }));
  }

  function changeUrlText(text: string): void {
    setUrlText(text);
    setFailure(null);
  }

  async function pasteUrl(): Promise<void> {
    const result = await readClipboardUrl(context);
    if (result.status === 'ok') changeUrlText(result.value);
    else setFailure(result.failure);
  }

  // By sharing a URL, or accepting it on the paste screen, the user has already asked for the import.
  const importInitialUrl = useEffectEvent(() => {
    if (route.params !== undefined) startImport();
  });
  useEffect(() => importInitialUrl(), []);

  // A share can open another import above this one, and only one of them can have the draft.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) cancelOperation();
  }, [isFocused, cancelOperation]);
  useCloseWhenCovered(urlText === '');

  return {
    urlText,
    stage: isRunning ? progress : null,
    failure,
    duplicate,
    changeUrlText,
    pasteUrl,
    startImport,
    cancelImport: cancelOperation,
    importDuplicate: () => void runImport({ allowsDuplicate: true }),
    dismissDuplicate: () => setDuplicate(null),
    openPasteImport: () =>
      navigation.replace('PasteImport', { sourceUrl: parseWebUrl(urlText) ?? undefined }),
  };
}
