import type { IncomingShare, ShareReceiver } from '@domain/device/sharing';

export interface FakeShareReceiver extends ShareReceiver {
  /** A share that is sent while nothing listens waits, like one that launches the app. */
  sendShare(share: IncomingShare): void;
}

/** `realReceiver`, if given, keeps delivering its shares too. */
export function createFakeShareReceiver(realReceiver?: ShareReceiver): FakeShareReceiver {
  const waitingShares: IncomingShare[] = [];
  let currentListener: ((share: IncomingShare) => void) | null = null;

  return {
    sendShare(share) {
      if (currentListener === null) waitingShares.push(share);
      else currentListener(share);
    },
    onShareReceived(listener) {
      currentListener = listener;
      waitingShares.splice(0).forEach((share) => listener(share));
      const unsubscribe = realReceiver?.onShareReceived(listener);
      return () => {
        currentListener = null;
        unsubscribe?.();
      };
    },
  };
}
