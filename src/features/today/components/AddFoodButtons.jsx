import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/shared/components';
import { colors, layoutStyles, radius, sizes, spacing } from '@/shared/theme';

/** The bottom padding that lets the end of a list scroll clear of these buttons. */
export const ADD_BUTTONS_CLEARANCE = sizes.primaryButton + 2 * spacing.md;
const SHADOW = '0 4px 16px rgba(0, 0, 0, 0.6)';

export function AddFoodButtons({ date }) {
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <IconButton
        icon={ScanBarcode}
        label="Scan a barcode"
        style={styles.scanButton}
        onPress={() => navigation.navigate('Scanner', { date })}
      />
      <Button
        icon={Plus}
        title="Add food"
        style={styles.addButton}
        onPress={() => navigation.navigate('AddFood', { date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layoutStyles.row, position: 'absolute', right: spacing.md, bottom: spacing.md },
  scanButton: {
    width: sizes.primaryButton,
    height: sizes.primaryButton,
    backgroundColor: colors.surfaceTop,
    boxShadow: SHADOW,
  },
  addButton: { borderRadius: radius.full, paddingHorizontal: spacing.lg, boxShadow: SHADOW },
});
