import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Section } from '@/shared/components';
import { colors, layoutStyles, sizes, spacing, textStyles } from '@/shared/theme';

const COACH_FEATURES = [
  { icon: MessageCircle, title: 'Log by chatting', description: 'Say what you ate, lifted or weighed.' },
  { icon: Camera, title: 'Log from a photo', description: 'A plate, a menu or a nutrition label.' },
  { icon: CalendarCheck, title: 'A personal Sunday review', description: 'One change, in the coach’s words.' },
];

export function CoachFeatures() {
  return (
    <Section title="With the coach">
      <Card style={styles.card}>
        {COACH_FEATURES.map(({ icon: Icon, title, description }) => (
          <View key={title} style={styles.feature}>
            <Icon size={sizes.icon} color={colors.accent} />
            <View style={layoutStyles.fill}>
              <Text style={textStyles.bodyStrong}>{title}</Text>
              <Text style={textStyles.secondary}>{description}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function FreeFeatures() {
  return (
    <Section title="Always free">
      <Text style={textStyles.secondary}>
        Food and weight logging, barcode scanning, training, charts, weekly target updates and connecting your own
        agent.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  feature: { ...layoutStyles.row, gap: spacing.md },
});
