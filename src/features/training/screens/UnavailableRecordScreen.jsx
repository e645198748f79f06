import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { DetailScreen, LoadingIndicator, MessageCard } from '@/shared/components';

/** Replaces a detail screen whose record is still loading or does not exist. */
export function UnavailableRecordScreen({ title, isLoading }) {
  return (
    <DetailScreen title={title}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <MessageCard
          icon={Dumbbell}
          title={`${title} not found`}
          message="It was deleted, or hasn’t reached this phone yet."
        />
      )}
    </DetailScreen>
  );
}
