export * from './commonExercises.js';
export * from './exerciseMatching.js';
export * from './historyWindow.js';
export * from './programs.js';
export * from './progression.js';
export * from './sessions.js';
export * from './starterPrograms.js';
export * from './workouts.js';
