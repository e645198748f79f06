export { AccountGate } from './components/AccountGate';
export { ProfileGate } from './components/ProfileGate';
export { useRefusalToast } from './hooks/useRefusalToast';
export { useTimeZoneSync } from './hooks/useTimeZoneSync';
