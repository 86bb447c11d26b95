import { loadPictureUri } from '../sample-data/load-recipes';
import type { DevAction } from './dev-action';

const SHARED_TEXT = `Garlic Toast
Serves 2

4 slices sourdough
2 tbsp butter
1 clove garlic

Mash the garlic into the butter.
Spread it on the bread and grill until golden.`;

export const SHARE_ACTIONS: DevAction[] = [
  {
    label: 'Share text into the app',
    run: ({ shareReceiver }) => shareReceiver.sendShare({ kind: 'text', text: SHARED_TEXT }),
  },
  {
    label: 'Share the clipboard into the app',
    run: async ({ shareReceiver, services }) =>
      shareReceiver.sendShare({ kind: 'text', text: await services.clipboard.readText() }),
  },
  {
    label: 'Share an image into the app',
    run: async ({ shareReceiver }) =>
      shareReceiver.sendShare({ kind: 'images', uris: [await loadPictureUri('recipe-card')] }),
  },
];
