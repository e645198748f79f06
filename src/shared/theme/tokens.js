export const colors = {
  background: '#0B0B0E',
  surface: '#15161A',
  surfaceRaised: '#1C1E24',
  surfaceTop: '#252830',
  border: '#2A2D35',
  text: '#F5F5F7',
  textSecondary: '#9AA0A6',
  textTertiary: '#8B92A0',
  onAccent: '#06140F',
  accent: '#5EE6B8',
  warning: '#FFB84D',
  danger: '#FF7A7A',
  protein: '#7C8CFF',
  carbs: '#F2CE6B',
  fat: '#E59BE8',
  weight: '#6CC7FF',
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { inset: 12, row: 16, card: 20, sheet: 28, full: 999 };

export const sizes = {
  touchTarget: 44,
  primaryButton: 56,
  icon: 22,
  smallIcon: 18,
  maxContentWidth: 640,
  wideBreakpoint: 700,
};

// A sheet covers an earlier Undo toast, which would otherwise lie on its controls, but not a message about a failure.
export const zIndexes = { actionToast: 1, sheet: 2, messageToast: 3 };

/** `color` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
