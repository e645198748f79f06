/** A complete record that was created at `instant` and never edited. */
export function createSeedRecord(id, fields, instant) {
  const createdAt = instant.toISOString();
  return { ...fields, id, createdAt, updatedAt: createdAt, writerId: 'seed', deleted: false };
}
