import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Touchable } from '@/shared/components';
import { colors, layoutStyles, sizes, spacing, textStyles } from '@/shared/theme';
import { useDueReview } from '../hooks/useDueReview';
import { useReadState } from '../hooks/useReadState';
import { getRulePresentation } from '../rulePresentation';
import { RuleIcon } from './RuleIcon';

/** A card until the due review is read, then its change as a quiet line for the rest of the week. */
export function TodayReviewCard() {
  const navigation = useNavigation();
  const { weekStart, review } = useDueReview();
  const { isUnread } = useReadState(weekStart);
  if (!review) return null;

  const handlePress = () => navigation.navigate('Review', { reviewId: review.id });
  const { icon: Icon } = getRulePresentation(review.ruleId);

  return isUnread ? (
    <Card
      tint={colors.accent}
      label={`Your Sunday review is ready. ${review.change}`}
      style={styles.card}
      onPress={handlePress}
    >
      <RuleIcon ruleId={review.ruleId} />
      <View style={layoutStyles.fill}>
        <Text style={textStyles.secondaryStrong}>Your Sunday review is ready</Text>
        <Text numberOfLines={1} style={textStyles.secondary}>
          {review.change}
        </Text>
      </View>
      <ChevronRight size={sizes.smallIcon} color={colors.accent} />
    </Card>
  ) : (
    <Touchable label={`This week: ${review.change}`} style={styles.line} onPress={handlePress}>
      <Icon size={sizes.smallIcon} color={colors.accent} />
      <Text style={[textStyles.secondary, layoutStyles.fill]}>{review.change}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...layoutStyles.row, gap: spacing.sm + spacing.xs, paddingVertical: spacing.sm },
  line: { ...layoutStyles.row, gap: spacing.sm + spacing.xs, paddingHorizontal: spacing.md },
});
