import { formatSignedNumber } from '@plateline/domain';
import { round } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Pill } from '@/shared/components';
import { layoutStyles, spacing, textStyles } from '@/shared/theme';

function ChangePill({ value, decimalCount = 0, unit, color }) {
  const directionIcon = value > 0 ? ArrowUp : ArrowDown;
  const isZero = round(value, decimalCount) === 0;
  return (
    <Pill
      icon={isZero ? null : directionIcon}
      color={color}
      text={`${formatSignedNumber(value, decimalCount)} ${unit}`}
    />
  );
}

/** `change` is `{ value, decimalCount, unit, color }`, or null for no pill. */
export function ChartCard({ title, summary, change, children }) {
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text role="heading" style={textStyles.heading}>
            {title}
          </Text>
          {change && <ChangePill {...change} />}
        </View>
        <Text style={textStyles.secondary}>{summary}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { ...layoutStyles.row, flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: spacing.xs },
});
