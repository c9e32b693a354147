import { useEffect, useRef } from 'react';
import { useAppContext } from './useAppContext';

interface WheelValue {
  /** Differs from `value` while the wheel still coasts after a drag. */
  getVisibleValue(): number;
  handleTouchStart(): void;
  handleValueChanging(passingValue: number): void;
  handleValueChanged(restingValue: number): void;
}

/** Tells the user's own scrolling of a wheel from the scrolling that a new `value` causes. */
export function useWheelValue(value: number, onChange: (value: number) => void): WheelValue {
  const { device } = useAppContext().services;
  const highlightedValueRef = useRef(value);
  const moverRef = useRef<'none' | 'finger' | 'newValue'>('none');

  useEffect(() => {
    moverRef.current = highlightedValueRef.current === value ? 'none' : 'newValue';
  }, [value]);

  return {
    getVisibleValue: () => (moverRef.current === 'finger' ? highlightedValueRef.current : value),
    handleTouchStart() {
      moverRef.current = 'finger';
    },
    handleValueChanging(passingValue) {
      highlightedValueRef.current = passingValue;
      if (moverRef.current === 'finger') device.vibrateForSelection();
      else if (passingValue === value) moverRef.current = 'none';
    },
    handleValueChanged(restingValue) {
      // A slow frame on the way to a new value reads as the end of a scroll, and must not replace it.
      if (moverRef.current !== 'newValue') onChange(restingValue);
    },
  };
}
