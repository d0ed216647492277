import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

type ControlRole = 'button' | 'radio' | 'switch';

/** Waits until the control is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEventAsync would also wait for the action that the press starts.
  await act(async () => void fireEvent.press(control));
}

export async function openTab(label: string) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function waitForAbsence(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function waitForValue(getValue: () => unknown, expectedValue: unknown) {
  await waitFor(async () => expect(await getValue()).toEqual(expectedValue));
}

export async function openLockScreen(lockName: string) {
  await pressControl(new RegExp(`^${lockName}`));
  await screen.findByRole('heading', { name: lockName });
}
