export * from './usualFoods.js';
