import { createTestContext } from '@tests/support/test-device';
import { setDefaultUnitSystem } from '../set-default-unit-system';

describe('setDefaultUnitSystem', () => {
  it('stores the choice of a user with the entitlement', async () => {
    const { context } = await createTestContext({ isUnlocked: true });

    await setDefaultUnitSystem(context, 'metric');

    expect((await context.repositories.settings.getSettings()).unitSystem).toBe('metric');
  });

  it('changes nothing without the entitlement', async () => {
    const { context } = await createTestContext();

    const result = await setDefaultUnitSystem(context, 'metric');

    expect(result).toEqual({ status: 'failed', failure: { kind: 'entitlementRequired' } });
    expect(context.stores.settings.getState().unitSystem).toBe('original');
  });
});
