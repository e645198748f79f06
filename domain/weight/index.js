export * from './healthSamples.js';
export * from './outliers.js';
export * from './trend.js';
export * from './weightSeries.js';
