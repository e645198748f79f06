export * from './amountLabels.js';
export * from './dayCompleteness.js';
export * from './entries.js';
export * from './macros.js';
