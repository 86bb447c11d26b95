import { createTestContext } from '@tests/support/test-device';
import { resolveUnitSystem } from '../resolve-unit-system';

describe('resolveUnitSystem', () => {
  it.each([
    { isUnlocked: true, requested: 'metric', expected: 'metric' },
    { isUnlocked: true, requested: 'us', expected: 'us' },
    { isUnlocked: false, requested: 'metric', expected: 'original' },
    { isUnlocked: false, requested: 'us', expected: 'original' },
  ] as const)(
    'gives $expected for $requested when isUnlocked is $isUnlocked',
    async ({ isUnlocked, requested, expected }) => {
      const { context } = await createTestContext({ isUnlocked });

      expect(resolveUnitSystem(context, requested)).toBe(expected);
    },
  );
});
