import { getStoredPhotoSize, getThumbnailSize } from '../photo-size';

describe('getStoredPhotoSize', () => {
  it.each([
    ['limits a landscape photo to 2048 px', [4000, 3000], false, [2048, 1536]],
    ['limits a portrait photo to 2048 px', [3000, 4000], false, [1536, 2048]],
    ['does not enlarge a small photo', [640, 480], false, [640, 480]],
    ['keeps one pixel of a very thin image', [10_000, 1], false, [2048, 1]],
    ['keeps a long screenshot whole as a source photo', [1170, 12_000], true, [1170, 12_000]],
    ['limits a source photo to 16 megapixels', [8000, 8000], true, [4000, 4000]],
  ])('%s', (_description, [width, height], isSource, [expectedWidth, expectedHeight]) => {
    expect(getStoredPhotoSize({ width, height }, isSource)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('getThumbnailSize', () => {
  it('keeps the aspect ratio', () => {
    expect(getThumbnailSize({ width: 2048, height: 1536 })).toEqual({ width: 640, height: 480 });
  });
});
