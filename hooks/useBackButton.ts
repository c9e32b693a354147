import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from './useAppContext';

/** Replaces the action of Android's back button while the calling screen is in front. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { device } = useAppContext().services;
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused || !isEnabled) return;
    return device.addBackButtonListener(() => handlePress());
  }, [device, isEnabled, isFocused]);
}
