export * from './describeAgentChange.js';
export { getSubjectWrites } from './subjectWrites.js';
export * from './undoAgentChange.js';
