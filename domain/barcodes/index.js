export * from './barcodes.js';
