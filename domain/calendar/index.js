export * from './dateLabels.js';
export * from './dates.js';
