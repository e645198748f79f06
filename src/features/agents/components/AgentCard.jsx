import Bot from 'lucide-react-native/icons/bot';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Touchable } from '@/shared/components';
import { applyOpacity, colors, layoutStyles, radius, sizes, spacing, textStyles } from '@/shared/theme';
import { formatLastSeen } from '../agentLabels';
import { AccessPill } from './AccessPill';
import { RevokeButton } from './RevokeButton';

export function AgentCard({ link, today, onOpen }) {
  const lastSeenText = formatLastSeen(link, today);

  return (
    <Card>
      <Touchable label={`Activity of ${link.label}. ${lastSeenText}`} style={styles.summary} onPress={onOpen}>
        <View style={styles.disc}>
          <Bot size={sizes.icon} color={colors.accent} />
        </View>
        <View style={layoutStyles.fill}>
          <Text style={textStyles.heading}>{link.label}</Text>
          <Text style={textStyles.secondary}>{lastSeenText}</Text>
        </View>
        <ChevronRight size={sizes.smallIcon} color={colors.textTertiary} />
      </Touchable>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AccessPill link={link} />
        </View>
        <RevokeButton link={link} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { ...layoutStyles.row, gap: spacing.sm + spacing.xs },
  disc: {
    padding: (sizes.touchTarget - sizes.icon) / 2,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
});
