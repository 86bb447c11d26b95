import type { IncomingShare } from '@domain/device/sharing';
import { isPastedTextTooLong } from '@domain/import/parse-recipe-text';
import { showToast } from '@presentation/components/feedback/toast';
import { useSheetStore } from '@presentation/components/sheets/sheet-store';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { incomingShareStrings } from '@presentation/strings/capture';
import { describeFailure } from '@presentation/strings/failures';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { closeDraftScreens, countDraftScreens, type RootNavigation } from './draft-screens';
import { openShare } from './open-share';
import { useDraftGuard } from './use-draft-guard';

/**
 * Opens what other apps share. A share that arrives over a dirty draft or a sheet is queued until the
 * user has finished with that, so neither the share nor the user's input is lost.
 */
export function IncomingShareHandler(): ReactNode {
  const { shareReceiver, stores } = useAppContext();
  const navigation = useNavigation<RootNavigation>();
  const sheetStore = useSheetStore();
  const { runWithoutDraft } = useDraftGuard();
  const queueRef = useRef<IncomingShare[]>([]);
  const isNavigationReady = useSyncExternalStore(
    (onChange) => navigation.addListener('ready', onChange),
    () => navigation.isReady(),
  );

  const openNextShare = useEffectEvent(() => {
    const [share] = queueRef.current;
    if (share === undefined || stores.draft.getState().draft?.isDirty) return;
    if (sheetStore.getState().entries.length > 0 || countDraftScreens(navigation) > 0) return;
    queueRef.current.shift();
    openShare(navigation, share);
  });

  const receiveShare = useEffectEvent((share: IncomingShare) => {
    if (share.kind === 'text' && isPastedTextTooLong(share.text)) {
      showToast(describeFailure({ kind: 'pastedTextTooLong' }), 'danger');
      return;
    }
    queueRef.current.push(share);
    runWithoutDraft(() => closeDraftScreens(navigation), incomingShareStrings.draftGuardMessage);
    const isSheetOpen = sheetStore.getState().entries.some((entry) => entry.isOpen);
    if (isSheetOpen && !stores.draft.getState().draft?.isDirty)
      showToast(incomingShareStrings.queued, 'info');
    openNextShare();
  });

  useEffect(() => {
    // The receiver delivers the share that launched the app once, during onShareReceived.
    if (!isNavigationReady) return undefined;
    const unsubscribers = [
      stores.draft.subscribe(() => openNextShare()),
      sheetStore.subscribe(() => openNextShare()),
      navigation.addListener('state', () => openNextShare()),
      shareReceiver.onShareReceived((share) => receiveShare(share)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isNavigationReady, navigation, shareReceiver, sheetStore, stores]);

  return null;
}
