import { ImageManipulator } from 'expo-image-manipulator';
import type { ImageManipulatorContext } from 'expo-image-manipulator';

import type { ImageSize } from '@domain/photos/image-encoder';

import { expoImageEncoder } from '../expo-image-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source.heic';
const OUTPUT_URI = 'file:///cache/output.jpg';
const HALF_SIZE_OPTIONS = {
  getTargetSize: ({ width, height }: ImageSize) => ({ width: width / 2, height: height / 2 }),
  quality: 0.8,
};

function mockManipulator(failingStep?: 'decode' | 'save') {
  let size = { width: 3000, height: 4000 };
  const releaseFunctions: jest.Mock[] = [];
  const createSharedObject = <Members>(members: Members) => {
    const release = jest.fn();
    releaseFunctions.push(release);
    return { ...members, release };
  };
  const saveAsync = jest.fn(async () => {
    if (failingStep === 'save') throw new Error('save failed');
    return { uri: OUTPUT_URI, ...size, base64: null };
  });
  const resize = jest.fn((targetSize: ImageSize) => (size = targetSize));
  const renderAsync = async () => {
    if (failingStep === 'decode') throw new Error('decode failed');
    return createSharedObject({ ...size, saveAsync });
  };
  const context = createSharedObject({ resize, renderAsync }) as unknown as ImageManipulatorContext;
  jest.mocked(ImageManipulator.manipulate).mockClear().mockReturnValue(context);
  return { resize, saveAsync, getReleaseCounts: () => releaseFunctions.map(({ mock }) => mock.calls.length) };
}

it('saves a JPEG of the target size and quality', async () => {
  const { saveAsync } = mockManipulator();

  const image = await expoImageEncoder.encodeJpeg(SOURCE_URI, HALF_SIZE_OPTIONS);

  expect(image).toEqual({ uri: OUTPUT_URI, width: 1500, height: 2000 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('re-encodes without resizing when the size is unchanged, so that metadata is still dropped', async () => {
  const { resize } = mockManipulator();

  const image = await expoImageEncoder.encodeJpeg(SOURCE_URI, { getTargetSize: (size) => size, quality: 1 });

  expect(image).toEqual({ uri: OUTPUT_URI, width: 3000, height: 4000 });
  expect(resize).not.toHaveBeenCalled();
});

it('decodes once, with a limit on the width only', async () => {
  mockManipulator();

  await expoImageEncoder.encodeJpeg(SOURCE_URI, HALF_SIZE_OPTIONS);

  expect(jest.mocked(ImageManipulator.manipulate).mock.calls).toEqual([[SOURCE_URI, { maxWidth: 6000 }]]);
});

it('releases the context and both images', async () => {
  const { getReleaseCounts } = mockManipulator();

  await expoImageEncoder.encodeJpeg(SOURCE_URI, HALF_SIZE_OPTIONS);

  expect(getReleaseCounts()).toEqual([1, 1, 1]);
});

it.each([
  ['decode', [1]],
  ['save', [1, 1, 1]],
] as const)(
  'rejects and releases every native object when the %s step fails',
  async (step, expectedCounts) => {
    const { getReleaseCounts } = mockManipulator(step);

    await expect(expoImageEncoder.encodeJpeg(SOURCE_URI, HALF_SIZE_OPTIONS)).rejects.toThrow(
      `${step} failed`,
    );

    expect(getReleaseCounts()).toEqual(expectedCounts);
  },
);
