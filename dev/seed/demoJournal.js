import { toLocalDate } from '@plateline/domain';
import { importRecords } from '../emulatorAdmin.js';

export function seedEmptyJournal({ userId, now, profile }) {
  const createdAt = now.toISOString();
  const syncFields = { createdAt, updatedAt: createdAt, writerId: 'seed', deleted: false };
  const today = toLocalDate(now);
  const goalFields = { goal: 'lose', rateKgPerWeek: 0.5, proteinGPerKg: 1.8 };
  return importRecords(userId, {
    profile: [
      {
        ...syncFields,
        id: userId,
        units: 'kg',
        sex: 'm',
        heightCm: 180,
        ...goalFields,
        tz: 'UTC',
        healthSync: false,
        ...profile,
      },
    ],
    targets: [
      {
        ...syncFields,
        id: today,
        effectiveFrom: today,
        kcal: 2200,
        proteinG: 150,
        mode: 'provisional',
        tdeeKcal: null,
      },
    ],
  });
}

export const seedDemoJournal = seedEmptyJournal;
