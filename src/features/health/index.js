export { HealthBanner } from './components/HealthBanner';
export { HealthSyncRow } from './components/HealthSyncRow';
export { useHealthSync } from './hooks/useHealthSync';
