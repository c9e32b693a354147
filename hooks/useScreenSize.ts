import { useWindowDimensions } from 'react-native';

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < 360;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}
