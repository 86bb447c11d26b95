import { Directory } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { SharePayload } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { expoFileSystem as fileSystem } from '@infrastructure/files/expo-file-system';

import { expoShareReceiver } from '../expo-share-receiver';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PAGE_URL = 'https://example.com/lemon-rice';
const APP_GROUP_URI = `${fileSystem.documentDirectoryUri}app-group/`;

const urlPayload: SharePayload = { shareType: 'url', value: PAGE_URL };
const createTextPayload = (value: string): SharePayload => ({ shareType: 'text', value });
const createImagePayload = (value: string): SharePayload => ({ shareType: 'image', value });

const listener = jest.fn();
const removeSubscription = jest.fn();
let pendingPayloads: SharePayload[] = [];

function emitUrl(): void {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'keepspoon://expo-sharing' });
}

function emitAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  pendingPayloads = [];
  jest.mocked(getSharedPayloads).mockImplementation(() => pendingPayloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    pendingPayloads = [];
    const directory = new Directory(APP_GROUP_URI);
    if (directory.exists) directory.delete();
  });
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: removeSubscription });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: removeSubscription });
});

it.each([
  ['a URL', [urlPayload], PAGE_URL],
  ['a text', [createTextPayload('Lemon Rice\n2 cups rice')], 'Lemon Rice\n2 cups rice'],
  ['a URL and a text', [urlPayload, createTextPayload('Lemon Rice')], `Lemon Rice\n${PAGE_URL}`],
  ['a URL that the text repeats', [createTextPayload(`See ${PAGE_URL}`), urlPayload], `See ${PAGE_URL}`],
  ['a URL and its preview image', [createImagePayload('content://media/1'), urlPayload], PAGE_URL],
])('delivers %s from a cold start as text', (_description, payloads, text) => {
  pendingPayloads = payloads;

  expoShareReceiver.onShareReceived(listener);

  expect(listener.mock.calls).toEqual([[{ kind: 'text', text }]]);
});

it.each<[string, SharePayload]>([
  ['blank text', createTextPayload(' \n')],
  ['a video', { shareType: 'video', value: 'content://media/1' }],
])('clears %s without delivering it', (_description, payload) => {
  pendingPayloads = [payload];

  expoShareReceiver.onShareReceived(listener);

  expect(listener).not.toHaveBeenCalled();
  expect(pendingPayloads).toEqual([]);
});

it.each([
  ['the URL event', emitUrl],
  ['activation', () => emitAppState('active')],
])('delivers a share to the running app on %s', (_description, emitEvent) => {
  expoShareReceiver.onShareReceived(listener);
  pendingPayloads = [urlPayload];

  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers one share once, however many events follow', () => {
  pendingPayloads = [urlPayload];

  expoShareReceiver.onShareReceived(listener);
  emitUrl();
  emitAppState('active');
  expoShareReceiver.onShareReceived(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers the same content again when the user shares it again', () => {
  pendingPayloads = [urlPayload];
  expoShareReceiver.onShareReceived(listener);

  pendingPayloads = [urlPayload];
  emitUrl();

  expect(listener).toHaveBeenCalledTimes(2);
});

it('removes both subscriptions on unsubscribe', () => {
  const unsubscribe = expoShareReceiver.onShareReceived(listener);

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(2);
});

it('does nothing in a binary without the share extension, such as Expo Go', () => {
  jest.mocked(getSharedPayloads).mockImplementation(() => {
    throw new Error('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID');
  });

  expoShareReceiver.onShareReceived(listener);
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('delivers images in order, as copies that outlive the cleared payloads', async () => {
    const sourceUris = [`${APP_GROUP_URI}1/page.jpg`, `${APP_GROUP_URI}2/page.jpg`];
    await Promise.all(sourceUris.map((uri, index) => fileSystem.writeText(uri, `image ${index}`)));
    pendingPayloads = sourceUris.map(createImagePayload);

    expoShareReceiver.onShareReceived(listener);

    const [{ uris }] = listener.mock.lastCall;
    expect(await Promise.all(uris.map(fileSystem.readText))).toEqual(['image 0', 'image 1']);
  });

  it('delivers the other images when one cannot be copied', async () => {
    await fileSystem.writeText(`${APP_GROUP_URI}page.jpg`, 'image');
    pendingPayloads = [`${APP_GROUP_URI}missing.jpg`, `${APP_GROUP_URI}page.jpg`].map(createImagePayload);

    expoShareReceiver.onShareReceived(listener);

    const [{ uris }] = listener.mock.lastCall;
    expect(uris.map(fileSystem.hasFile)).toEqual([false, true]);
  });
} else {
  it('delivers images in order, as their content URIs', () => {
    const uris = ['content://media/2', 'content://media/1'];
    pendingPayloads = uris.map(createImagePayload);

    expoShareReceiver.onShareReceived(listener);

    expect(listener).toHaveBeenCalledWith({ kind: 'images', uris });
  });

  it('ignores an image with a file URI', () => {
    pendingPayloads = [createImagePayload(`${fileSystem.documentDirectoryUri}photos/1.jpg`)];

    expoShareReceiver.onShareReceived(listener);

    expect(listener).not.toHaveBeenCalled();
  });
}
