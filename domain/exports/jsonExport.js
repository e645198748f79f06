const EXPORT_FORMAT_VERSION = 1;

/** `records` holds the stored records by collection name, unrounded. */
export function formatJournalJson(records, exportedAt) {
  return JSON.stringify({ app: 'Plateline', formatVersion: EXPORT_FORMAT_VERSION, exportedAt, records });
}
