// Bundles the production functions, including @plateline/domain, into functions/dist for `firebase deploy`.
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { build } from 'esbuild';

const functionsDirectory = import.meta.dirname;
const outputDirectory = path.join(functionsDirectory, 'dist');
const { dependencies } = JSON.parse(await readFile(path.join(functionsDirectory, 'package.json'), 'utf8'));
const external = ['firebase-admin', 'firebase-functions'];

await build({
  entryPoints: [path.join(functionsDirectory, 'src/index.js')],
  outfile: path.join(outputDirectory, 'index.cjs'),
  bundle: true,
  keepNames: true,
  platform: 'node',
  target: 'node20',
  external,
});
const manifest = {
  private: true,
  main: 'index.cjs',
  engines: { node: '22' },
  dependencies: pick(dependencies, external),
};
await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

// The Firebase CLI reads settings from the .env files in the directory that it deploys.
const settingsFileNames = (await readdir(functionsDirectory)).filter((name) => name.startsWith('.env'));
for (const name of settingsFileNames)
  await copyFile(path.join(functionsDirectory, name), path.join(outputDirectory, name));
