import fc from 'fast-check';
import { sliceImage } from '../source-photo-html';

describe('sliceImage', () => {
  it.each([
    [4000, 3000],
    [3000, 4000],
    [2000, 3000],
  ])('keeps a photo of %i × %i whole', (width, height) => {
    expect(sliceImage({ width, height })).toEqual([{ top: 0, height }]);
  });

  it('covers any tall image with overlapping slices that each fit a page', () => {
    const tallSize = fc.record({
      width: fc.integer({ min: 200, max: 1600 }),
      height: fc.integer({ min: 2600, max: 30_000 }),
    });
    fc.assert(
      fc.property(tallSize, (size) => {
        let coveredHeight = 0;
        for (const { top, height } of sliceImage(size)) {
          expect(top).toBeLessThanOrEqual(Math.max(0, coveredHeight - size.width * 0.05));
          expect(height).toBeLessThan(size.width * 1.4);
          coveredHeight = top + height;
        }
        expect(coveredHeight).toBeGreaterThanOrEqual(size.height);
      }),
      { seed: 1 },
    );
  });
});
