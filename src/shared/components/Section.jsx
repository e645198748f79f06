import { Text, View } from 'react-native';
import { layoutStyles, textStyles } from '../theme';

export function Section({ title, accessory, children }) {
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <Text role="heading" style={[textStyles.label, layoutStyles.fill]}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
