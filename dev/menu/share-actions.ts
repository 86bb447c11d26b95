import type { DevAction } from './dev-action';

export const SHARE_ACTIONS: DevAction[] = [
  {
    label: 'Share text into the app',
    run: ({ shareReceiver }) =>
      shareReceiver.sendShare({ kind: 'text', text: 'Lemon Rice\n2 cups rice\nBoil.' }),
  },
];
