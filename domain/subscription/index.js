export * from './coachSubscription.js';
