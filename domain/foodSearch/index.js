export * from './amountInput.js';
