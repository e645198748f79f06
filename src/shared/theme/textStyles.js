import { Platform } from 'react-native';
import { colors } from './tokens';

// Words use the system typeface. Monospace is for numbers only, so that columns align and totals do not jitter.
const monospace = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), color: colors.text };

export const textStyles = {
  screenTitle: { fontSize: 34, fontWeight: '800', letterSpacing: -0.4, color: colors.text },
  title: { fontSize: 20, fontWeight: '700', color: colors.text },
  heading: { fontSize: 17, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.text },
  secondary: { fontSize: 14, lineHeight: 20, color: colors.textSecondary },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.text },
  caption: { fontSize: 12, lineHeight: 16, color: colors.textTertiary },
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.textTertiary,
  },
  tabLabel: { fontSize: 10, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
  numberHero: { ...monospace, fontSize: 32, fontWeight: '700', letterSpacing: -1 },
  numberLarge: { ...monospace, fontSize: 22, fontWeight: '700', letterSpacing: -0.5 },
  number: { ...monospace, fontSize: 16, fontWeight: '700' },
  numberSmall: { ...monospace, fontSize: 13, color: colors.textSecondary },
};
