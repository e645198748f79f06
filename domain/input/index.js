export * from './nameInput.js';
export * from './numberInput.js';
export * from './parseNumber.js';
export * from './timeInput.js';
