export * from './customFoods.js';
export * from './foodFields.js';
export * from './portions.js';
export * from './tokens.js';
