import { Switch } from 'react-native';
import { colors } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onChange, ...listRowProps }) {
  const control = (
    <Switch
      aria-label={title}
      value={value}
      thumbColor={colors.text}
      trackColor={{ true: colors.accent, false: colors.textTertiary }}
      onValueChange={onChange}
    />
  );
  return <ListRow title={title} accessory={control} {...listRowProps} />;
}
