import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { advanceTime } from './render-app';

/** Calls each AppState listener whose subscription has not been removed. */
export async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(() => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}
