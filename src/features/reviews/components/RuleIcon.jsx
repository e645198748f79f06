import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '@/shared/theme';
import { getRulePresentation } from '../rulePresentation';

const DISC_SIZE = 36;

export function RuleIcon({ ruleId }) {
  const { icon: Icon } = getRulePresentation(ruleId);

  return (
    <View style={styles.disc}>
      <Icon size={sizes.smallIcon} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
