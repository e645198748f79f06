export * from './createReview.js';
export { MAX_REPEAT_COUNT } from './ruleEvaluation.js';
export { ON_TARGET_PERCENT } from './rules.js';
export * from './schedule.js';
export { MAX_WEEKLY_CHANGE_KCAL } from './targetChange.js';
