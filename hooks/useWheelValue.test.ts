import { renderHook } from '@testing-library/react-native';
import { useWheelValue } from './useWheelValue';

jest.mock('./useAppContext', () => ({
  useAppContext: () => ({ services: { device: { vibrateForSelection() {} } } }),
}));

function renderWheel() {
  const onChange = jest.fn();
  return {
    onChange,
    ...renderHook((value) => useWheelValue(value, onChange), { initialProps: 10 }),
  };
}

test('ignores a stop on the way to a value that was set from outside', () => {
  const { onChange, rerender, result } = renderWheel();
  rerender(5);
  result.current.handleValueChanging(8);
  result.current.handleValueChanged(8);
  expect([onChange.mock.calls, result.current.getVisibleValue()]).toEqual([[], 5]);
});

test('reports a scroll again once the wheel has reached that value', () => {
  const { onChange, rerender, result } = renderWheel();
  rerender(5);
  [5, 6].forEach(result.current.handleValueChanging);
  result.current.handleValueChanged(6);
  expect(onChange.mock.calls).toEqual([[6]]);
});

test('gives the highlighted value while the wheel coasts after a drag', () => {
  const { result } = renderWheel();
  result.current.handleTouchStart();
  result.current.handleValueChanging(14);
  expect(result.current.getVisibleValue()).toBe(14);
});
