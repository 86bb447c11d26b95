import { getNetworkStateAsync } from 'expo-network';

/** Returns false only if the system reports no connection; an unknown state counts as online. */
export async function isDeviceOnline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.isConnected !== false;
}
