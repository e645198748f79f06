export * from './outliers.js';
export * from './trend.js';
