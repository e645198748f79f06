export * from './conversions.js';
export * from './formatting.js';
