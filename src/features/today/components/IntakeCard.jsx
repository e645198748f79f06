import { formatNumber, sumNutrients } from '@plateline/domain';
import { StyleSheet, Text, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { Card, Pill, ProgressBar } from '@/shared/components';
import { colors, layoutStyles, spacing, textStyles } from '@/shared/theme';

const RING_SIZE = 112;
const RING_STROKE_WIDTH = 9;
// The ring does not grow with the system text size.
const MAX_RING_TEXT_SCALE = 1.2;

function IntakeRing({ kcal, targetKcal, color }) {
  return (
    <View accessible role="img" aria-label={`${formatNumber(kcal)} of ${formatNumber(targetKcal)} kcal eaten`}>
      <AnimatedCircularProgress
        size={RING_SIZE}
        width={RING_STROKE_WIDTH}
        fill={Math.min(100, (kcal / targetKcal) * 100)}
        rotation={0}
        lineCap="round"
        tintColor={color}
        backgroundColor={colors.surfaceTop}
      />
      <View style={styles.ringContent}>
        <Text maxFontSizeMultiplier={MAX_RING_TEXT_SCALE} style={textStyles.numberLarge}>
          {formatNumber(kcal)}
        </Text>
        <Text maxFontSizeMultiplier={MAX_RING_TEXT_SCALE} style={textStyles.caption}>
          of {formatNumber(targetKcal)}
        </Text>
      </View>
    </View>
  );
}

function ProteinProgress({ proteinG, targetProteinG }) {
  const remainingG = targetProteinG - proteinG;

  return (
    <View style={styles.protein}>
      <View style={styles.spreadRow}>
        <Text style={textStyles.secondaryStrong}>Protein</Text>
        <Text style={textStyles.numberSmall}>
          {formatNumber(proteinG)}/{formatNumber(targetProteinG)} g
        </Text>
      </View>
      <ProgressBar label="Protein eaten" ratio={proteinG / targetProteinG} color={colors.protein} />
      <Text style={textStyles.caption}>
        {remainingG > 0 ? `${formatNumber(remainingG)} g to go` : 'Target reached'}
      </Text>
    </View>
  );
}

export function IntakeCard({ entries, targets }) {
  const totals = sumNutrients(entries);
  // Rounded before subtracting, so that the figures on the card add up to the target.
  const kcal = Math.round(totals.kcal);
  const isOverTarget = kcal > targets.kcal;
  const color = isOverTarget ? colors.warning : colors.accent;

  return (
    <Card style={styles.card}>
      <IntakeRing kcal={kcal} targetKcal={targets.kcal} color={color} />
      <View style={styles.details}>
        <View accessible style={styles.remainder}>
          <Text style={[textStyles.numberLarge, { color }]}>{formatNumber(Math.abs(targets.kcal - kcal))}</Text>
          <Text style={textStyles.secondaryStrong}>{isOverTarget ? 'kcal over target' : 'kcal left'}</Text>
        </View>
        <ProteinProgress proteinG={Math.round(totals.proteinG)} targetProteinG={targets.proteinG} />
        {targets.mode === 'provisional' && <Pill text="Provisional targets" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layoutStyles.row, gap: spacing.md },
  ringContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  details: { ...layoutStyles.fill, ...layoutStyles.stack },
  remainder: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  protein: { gap: spacing.xs },
  spreadRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
