import { importRecords } from '../emulatorAdmin.js';
import { generateJournal, generateOnboardedJournal } from './generateJournal.js';

const DEMO_DAY_COUNT = 56;

export function seedEmptyJournal({ userId, now, profile }) {
  return importRecords(userId, generateOnboardedJournal({ userId, createdAt: now, profile }));
}

export function seedDemoJournal({ userId, now, profile }) {
  return importRecords(userId, generateJournal({ userId, now, dayCount: DEMO_DAY_COUNT, profile }));
}
