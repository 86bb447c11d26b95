import { getNetworkStateAsync } from 'expo-network';

import { isDeviceOnline } from '../connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

describe('isDeviceOnline', () => {
  it.each([
    [{ isConnected: true }, true],
    [{ isConnected: false }, false],
    [{}, true],
  ])('reads the network state %j as %p', async (state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
    expect(await isDeviceOnline()).toBe(expected);
  });

  it('assumes a connection when the state cannot be read', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unable to access network information'));
    expect(await isDeviceOnline()).toBe(true);
  });
});
