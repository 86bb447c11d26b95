import { App } from '@bootstrap/app';
import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createTestDevice, type TestDevice } from './test-device';

const user = userEvent.setup();

/** Runs the timers and promises that are due within `durationMs`, such as queries and animations. */
export async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `device`, or on a fresh install. */
export async function renderApp(device?: TestDevice) {
  const activeDevice = device ?? (await createTestDevice());
  await render(<App services={activeDevice.services} />);
  await advanceTime();
  await advanceTime();
  return activeDevice;
}

/** Kills the app and starts it again on the same storage. */
export async function restartApp(device: TestDevice) {
  await screen.unmount();
  await renderApp(device);
}

/** `name` is the accessible name or, for a row or card with several texts, one of those texts. */
export function getControl(role: string | RegExp, name: string | RegExp) {
  const namedControl = screen.queryByRole(role, { name });
  if (namedControl !== null) return namedControl;
  const controls = screen
    .getAllByRole(role)
    .filter((control) => within(control).queryAllByText(name).length > 0);
  if (controls.length !== 1) throw new Error(`Expected one ${role} named ${name}, found ${controls.length}`);
  return controls[0];
}

export async function pressControl(role: string, name: string | RegExp) {
  await user.press(await waitFor(() => getControl(role, name)));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function longPressButton(name: string | RegExp) {
  // With user.longPress, a timer would call the handler outside act().
  await fireEvent(await waitFor(() => getControl('button', name)), 'longPress');
  await advanceTime();
}

export function openTab(name: 'Library' | 'Cookbooks' | 'Meal Plan' | 'Settings') {
  // React Navigation gives a tab the role "button" on iOS.
  return pressControl(/^(tab|button)$/, name);
}

/** Replaces the text of the input with that label, and leaves the input. */
export async function fillField(label: string | RegExp, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}
