import { readFileSync } from 'node:fs';
import { replaceToolReference, TOOL_PAGE_PATH } from './toolReference.js';

test('the documented tool reference matches the registry', () => {
  const page = readFileSync(TOOL_PAGE_PATH, 'utf8');

  expect(page).toBe(replaceToolReference(page));
});
