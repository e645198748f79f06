import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { StorageReadError } from '@/storage';
import { useAccount } from '../state';
import { Button } from './Button';
import { MessageCard } from './MessageCard';
import { Screen } from './Screen';

export function RecoveryScreen({ error, onRetry, onRestore, onBack }) {
  const isUnreadable = error instanceof StorageReadError;

  return (
    <Screen title="Plateline" onBack={onBack}>
      <MessageCard
        icon={TriangleAlert}
        title={isUnreadable ? 'Your journal couldn’t be read' : 'Something went wrong'}
        message={
          isUnreadable
            ? 'Part of the copy on this phone won’t open. If trying again doesn’t help, download it again while you’re online. Changes waiting to sync are kept, unless they are in the damaged part.'
            : 'This screen couldn’t be shown. What you logged is still in your journal.'
        }
      >
        <Button title="Try again" onPress={onRetry} />
        {isUnreadable && <Button title="Download again" variant="secondary" onPress={onRestore} />}
      </MessageCard>
    </Screen>
  );
}

export function RecoveryBoundary({ onBack, children }) {
  const account = useAccount();
  const renderFallback = ({ error, resetErrorBoundary }) => (
    <RecoveryScreen error={error} onRetry={resetErrorBoundary} onRestore={account?.restoreFromServer} onBack={onBack} />
  );

  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
