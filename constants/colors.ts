export const LIGHT_COLORS = {
  background: '#FFFFFF',
  /** The warm ground of Post-session and the breath player. */
  warmBackground: '#FFF6E6',
  surface: '#F8F7F4',
  /** A control that sits on a surface. */
  raisedSurface: '#FFFFFF',
  accentSurface: '#FFF4E3',
  accentSurfaceStrong: '#FFE2B0',
  border: '#EFECE7',
  /** Inactive tracks, outlines and handles. */
  track: '#D8D2CA',
  text: '#2A2522',
  textSecondary: '#6B645E',
  iconMuted: '#948D86',
  accent: '#FFAA33',
  accentMuted: '#FFD699',
  accentIcon: '#F59A18',
  breathCircle: '#FFAA33',
  onAccent: '#2A2522',
  accentText: '#94590A',
  danger: '#B93A28',
  favorite: '#F2705E',
  thumb: '#FFFFFF',
  backdrop: 'rgba(17, 28, 46, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111C2E',
  warmBackground: '#111C2E',
  surface: '#1C2A42',
  raisedSurface: '#2A3B58',
  accentSurface: '#33302E',
  accentSurfaceStrong: '#4A3C28',
  border: '#26364F',
  track: '#44546F',
  text: '#F6F1E8',
  textSecondary: '#A9B3C4',
  iconMuted: '#7F8BA0',
  accent: '#FFAA33',
  accentMuted: '#8A6A3A',
  accentIcon: '#FFAA33',
  breathCircle: '#5FA8CC',
  onAccent: '#2A2522',
  accentText: '#FFC266',
  danger: '#FF9B8A',
  favorite: '#F2705E',
  thumb: '#FFFFFF',
  backdrop: 'rgba(3, 8, 18, 0.7)',
};

/** Covers keep their colors in both themes, like the rest of the artwork. */
export const PATTERN_TINTS: Record<string, { fill: string; stroke: string }> = {
  box: { fill: '#D9EEF9', stroke: '#3D9BCB' },
  relaxing: { fill: '#E7E0F7', stroke: '#8470C6' },
  energizing: { fill: '#FFE9C9', stroke: '#F59A18' },
  calming: { fill: '#DFF1D0', stroke: '#5FA35A' },
};
export const CUSTOM_PATTERN_TINT = { fill: '#FFE3DB', stroke: '#E8705C' };
