export function useHealthSync() {}
export function HealthBanner() {
  return null;
}
