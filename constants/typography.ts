import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { ShantellSans_600SemiBold } from '@expo-google-fonts/shantell-sans/600SemiBold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android drops a custom font when `fontWeight` is set. */
export const FONTS = { Nunito_600SemiBold, Nunito_800ExtraBold, ShantellSans_600SemiBold };

function createTextStyle(fontFamily: keyof typeof FONTS, fontSize: number): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.3) };
}

export const TEXT_STYLES = {
  display: createTextStyle('ShantellSans_600SemiBold', 34),
  title: createTextStyle('ShantellSans_600SemiBold', 28),
  sectionTitle: createTextStyle('ShantellSans_600SemiBold', 20),
  // Nunito's digits all have one width, so a countdown does not shift.
  countdown: createTextStyle('Nunito_800ExtraBold', 56),
  numberLarge: createTextStyle('Nunito_800ExtraBold', 44),
  number: createTextStyle('Nunito_800ExtraBold', 32),
  numberSmall: createTextStyle('Nunito_800ExtraBold', 22),
  heading: createTextStyle('Nunito_800ExtraBold', 17),
  bodyStrong: createTextStyle('Nunito_800ExtraBold', 16),
  body: createTextStyle('Nunito_600SemiBold', 16),
  smallStrong: createTextStyle('Nunito_800ExtraBold', 14),
  small: createTextStyle('Nunito_600SemiBold', 14),
  captionStrong: createTextStyle('Nunito_800ExtraBold', 12),
  caption: createTextStyle('Nunito_600SemiBold', 12),
};
export type TextVariant = keyof typeof TEXT_STYLES;
