import { useRecords } from '@/shared/hooks';
import { useSessionSetLogs } from './useSessionSetLogs';

/** `session` is null while loading, for a deleted session and without `sessionId`. */
export function useSession(sessionId) {
  const sessions = useRecords('sessions', { ids: sessionId ? [sessionId] : [] });
  const setLogs = useSessionSetLogs(sessions.records);
  return {
    session: sessions.records[0] ?? null,
    setLogs: setLogs.records,
    isLoading: sessions.isLoading || setLogs.isLoading,
  };
}
