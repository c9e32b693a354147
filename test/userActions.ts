import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Lets pending promises settle and the renders that they cause commit. No timer advances. */
export async function flushEffects() {
  for (let round = 0; round < 3; round += 1) {
    await act(() => new Promise((resolve) => setImmediate(resolve)));
  }
}

/** Taps a control that a screen reader can reach, found by its role and name. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export async function doubleTap(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushEffects();
}

export const openTab = (name) => press(name, Platform.OS === 'ios' ? 'button' : 'tab');

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

/** Swipes an adjustable control up or down, as a screen reader user does, until it has `value`. */
export async function adjustTo(name, value) {
  const control = screen.getByRole('adjustable', { name });
  const difference = value - control.props['aria-valuenow'];
  const actionName = difference > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(difference); step += 1) {
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await flushEffects();
}

export async function startTimer(durationMin) {
  await press('Set a timer');
  await adjustTo('Duration', durationMin);
  await press('Start');
}

export async function endSession() {
  await press('End');
  await press('End session');
}
