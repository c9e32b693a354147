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
  const scrollSourceRef = useRef<'none' | 'touch' | 'newValue'>('none');

  useEffect(() => {
    scrollSourceRef.current = highlightedValueRef.current === value ? 'none' : 'newValue';
  }, [value]);

  return {
    getVisibleValue: () =>
      scrollSourceRef.current === 'touch' ? highlightedValueRef.current : value,
    handleTouchStart() {
      scrollSourceRef.current = 'touch';
    },
    handleValueChanging(passingValue) {
      highlightedValueRef.current = passingValue;
      if (scrollSourceRef.current === 'touch') device.vibrateForSelection();
      else if (passingValue === value) scrollSourceRef.current = 'none';
    },
    handleValueChanged(restingValue) {
      // A slow frame on the way to a new value reads as the end of a scroll, and must not replace it.
      if (scrollSourceRef.current !== 'newValue') onChange(restingValue);
    },
  };
}
