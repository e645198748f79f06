import { useState } from 'react';
import { useRecords } from '@/shared/hooks';

const PAGE_SIZE = 20;

/** The changes made through `link`, newest first and a page at a time. */
export function useAgentChanges(link) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [scanCount, setScanCount] = useState(2 * PAGE_SIZE);
  const { records, isLoading } = useRecords('agentChanges', { latest: scanCount }, { keepsPrevious: true });

  const changes = records.filter(({ linkId }) => linkId === link.id);
  const hasMore = changes.length > visibleCount;
  // The changes of all links are stored together, so the scan widens until the page is full or predates the link.
  const isScanComplete = records.length < scanCount || records.at(-1).createdAt < link.createdAt;
  if (!isLoading && !hasMore && !isScanComplete) setScanCount(2 * scanCount);

  return {
    changes: changes.slice(0, visibleCount),
    isLoading,
    hasMore,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
