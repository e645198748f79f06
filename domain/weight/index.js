export * from './healthSamples.js';
export * from './outliers.js';
export * from './trend.js';
