import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DetailScreen, LoadingIndicator } from '@/shared/components';
import { useRecords } from '@/shared/hooks';
import { spacing } from '@/shared/theme';
import { PendingReviewCard } from '../components/PendingReviewCard';
import { ReminderRow } from '../components/ReminderRow';
import { ReviewListCard } from '../components/ReviewListCard';
import { useDueReview } from '../hooks/useDueReview';

const PAGE_SIZE = 12;

function ListHeader() {
  const { review, isLoading } = useDueReview();

  return (
    <View style={styles.header}>
      {!review && !isLoading && <PendingReviewCard />}
      <ReminderRow />
    </View>
  );
}

function renderReview({ item, index }) {
  return <ReviewListCard review={item} isLatest={index === 0} />;
}

export function ReviewListScreen() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { records: reviews, isLoading } = useRecords('reviews', { latest: limit }, { keepsPrevious: true });

  function handleEndReached() {
    if (reviews.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <DetailScreen title="Weekly reviews" isScrollable={false}>
      <FlatList
        data={reviews}
        renderItem={renderReview}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={isLoading ? LoadingIndicator : null}
        style={styles.list}
        contentContainerStyle={styles.content}
        onEndReached={handleEndReached}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  // Cancels the screen's padding, so that the scroll indicator is at the edge.
  list: { marginHorizontal: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
