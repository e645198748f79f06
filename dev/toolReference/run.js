// Updates the generated part of the agent tools page. Run it from the repository root.
import { readFile, writeFile } from 'node:fs/promises';
import { replaceToolReference, TOOL_PAGE_PATH } from './toolReference.js';

await writeFile(TOOL_PAGE_PATH, replaceToolReference(await readFile(TOOL_PAGE_PATH, 'utf8')));
