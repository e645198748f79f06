export const DATA_TYPES = {
  foundation: 'Foundation',
  srLegacy: 'SR Legacy',
  survey: 'Survey (FNDDS)',
  branded: 'Branded',
};
