import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components';
import { useServices, useToast } from '@/shared/state';
import { colors, spacing, surfaceStyles, textStyles } from '@/shared/theme';

/** Exact text to copy or share. `name` completes the labels, as in "Copy command". */
export function SnippetBox({ name, value, valueStyle = styles.value }) {
  const { system } = useServices();
  const showToast = useToast();

  function handleError() {
    showToast({ message: 'That didn’t work. Select the text to copy it.' });
  }

  function handleCopy() {
    return system.copyText(value).then(() => showToast({ message: `Copied the ${name}.` }), handleError);
  }

  function handleShare() {
    return system.shareText(value).catch(handleError);
  }

  const buttonProps = { isCompact: true, variant: 'quiet', style: styles.action };

  return (
    <View style={surfaceStyles.inset}>
      <Text selectable style={[valueStyle, styles.text]}>
        {value}
      </Text>
      <View style={styles.actions}>
        <Button {...buttonProps} icon={Copy} title="Copy" label={`Copy ${name}`} onPress={handleCopy} />
        <Button {...buttonProps} icon={Share} title="Share" label={`Share ${name}`} onPress={handleShare} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.sm + spacing.xs },
  value: { ...textStyles.numberSmall, lineHeight: textStyles.secondary.lineHeight, color: colors.text },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  action: { flex: 1 },
});
