import { readFileSync } from 'node:fs';

export function readJsonLines(filePath) {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line));
}
