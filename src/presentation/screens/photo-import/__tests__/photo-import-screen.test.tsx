import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pauseStorage, writeCameraImage } from '@tests/support/draft-fixtures';
import { listCardTitles } from '@tests/support/library-queries';
import { advanceTime, fillField, pressButton, renderApp } from '@tests/support/render-app';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

jest.mock('expo-camera', () => ({ ...jest.requireActual('expo-camera'), useCameraPermissions: jest.fn() }));

async function openPhotoImport() {
  const device = await renderApp();
  await pressButton('From photo');
  return device;
}

async function openCamera({ granted }: { granted: boolean }) {
  jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
  const device = await openPhotoImport();
  await pressButton('Take photos');
  return device;
}

function sendCameraEvent(eventName: 'cameraReady' | 'mountError') {
  const [nativeView] = screen.container.queryAll((element) => 'onCameraReady' in element.props);
  return fireEvent(nativeView, eventName, { nativeEvent: {} });
}

async function saveScreenshotWithTitle(title: string) {
  const device = await openPhotoImport();
  device.dialogs.galleryAnswer = [createFakeImage('screenshot', { width: 1080, height: 9000 })];
  await pressButton('Choose from gallery');
  await fillField('Title', title);
  await pressButton('Save');
  return device;
}

test('Back leads from the saved recipe to the library', async () => {
  await saveScreenshotWithTitle('Scones');

  await pressButton('Back');

  expect(listCardTitles()).toEqual(['Scones']);
});

test('a source photo with a title is enough to save', async () => {
  const device = await saveScreenshotWithTitle('Scones');

  expect(device.selectRows('SELECT source_kind, is_source, height FROM recipes, photos')).toEqual([
    { source_kind: 'photo', is_source: 1, height: 9000 },
  ]);
});

test('cancelling shared images while they are stored leaves no draft and no file', async () => {
  const device = await renderApp();
  const uris = [
    await writeCameraImage(device.services, 'front'),
    await writeCameraImage(device.services, 'back'),
  ];
  const pause = pauseStorage(device, 'fileWrite');
  await act(async () => device.shareReceiver.sendShare({ kind: 'images', uris }));
  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();

  await pressButton('Cancel');
  pause.resume();
  await advanceTime();

  expect([...device.files.keys()]).toEqual([]);
  expect(device.selectRows('SELECT * FROM draft')).toEqual([]);
});

async function takeTwoPhotos() {
  const device = await openCamera({ granted: true });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => ({
    uri: await writeCameraImage(device.services, device.services.random.createUuid()),
  }));
  await sendCameraEvent('cameraReady');
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Done');
  return device;
}

test('consecutive captures become source photos', async () => {
  await takeTwoPhotos();

  expect(await screen.findByText('Source photo 1 / 2')).toBeOnTheScreen();
});

test('the camera’s originals are deleted once they are stored', async () => {
  const device = await takeTwoPhotos();

  expect(device.listCacheFiles()).toEqual([]);
});

test('denied camera access explains what the permission is for', async () => {
  await openCamera({ granted: false });

  expect(screen.getByText(/uses the camera only to photograph/)).toBeOnTheScreen();
});

test('denied camera access links to the system settings', async () => {
  await openCamera({ granted: false });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start offers a retry', async () => {
  await openCamera({ granted: true });

  await sendCameraEvent('mountError');
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
