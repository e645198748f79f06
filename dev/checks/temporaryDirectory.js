import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The directory is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'plateline-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
