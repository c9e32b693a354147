export const SPACING = { screen: 20, betweenCards: 12, insideCard: 16 };
export const RADIUS = { button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const ROUND_BUTTON_STYLE = {
  alignItems: 'center',
  borderRadius: RADIUS.pill,
  height: MIN_TOUCH_SIZE,
  justifyContent: 'center',
  width: MIN_TOUCH_SIZE,
} as const;
