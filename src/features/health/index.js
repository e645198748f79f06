export { HealthSyncRow } from './components/HealthSyncRow';
export function useHealthSync() {}
export function HealthBanner() {
  return null;
}
