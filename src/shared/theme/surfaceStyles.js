import { colors, radius, sizes, spacing } from './tokens';

const outline = { borderWidth: 1, borderColor: colors.border };

export const surfaceStyles = {
  card: { ...outline, backgroundColor: colors.surface, borderRadius: radius.card },
  row: { ...outline, backgroundColor: colors.surface, borderRadius: radius.row },
  inset: { ...outline, backgroundColor: colors.surfaceRaised, borderRadius: radius.inset },
};

export const layoutStyles = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
  boundedColumn: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
};
