export const SPACING = { tiny: 4, small: 8, gap: 12, card: 14, screen: 18, large: 24 };

export const RADII = { banner: 28, card: 26, button: 20, field: 18, tile: 16, chip: 14, page: 6, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  tile: 46,
  field: 50,
  button: 52,
  floatingButton: 60,
  icon: 22,
  smallIcon: 16,
};

export const TEXT_VARIANTS = {
  title: { fontSize: 32, lineHeight: 40, weight: 800, letterSpacing: -0.8 },
  headline: { fontSize: 24, lineHeight: 31, weight: 800, letterSpacing: -0.5 },
  section: { fontSize: 18, lineHeight: 24, weight: 800, letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 700 },
  button: { fontSize: 15, lineHeight: 20, weight: 700 },
  body: { fontSize: 15, lineHeight: 22, weight: 500 },
  label: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  pill: { fontSize: 12, lineHeight: 16, weight: 700 },
};

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
export const ANIMATION_MILLISECONDS = 220;
