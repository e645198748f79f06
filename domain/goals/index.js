export * from './goalLimits.js';
