// Builds the production iOS and Android bundles and checks that they hold the app and nothing from dev/ or test/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../emulatorSettings.js';
import { DEMO_LOGIN } from '../testLogins.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

const PRODUCTION_SOURCE_PATTERN = /^\/(index\.js$|src\/|domain\/|node_modules\/)/;

const outputDirectory = createTemporaryDirectory();
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
  env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const readOutput = (name) => readFileSync(path.join(outputDirectory, name));
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundleName = fileMetadata[platform].bundle;
  const bundle = readOutput(bundleName);
  const sourcePaths = JSON.parse(readOutput(`${bundleName}.map`)).sources.filter((source) => source.startsWith('/'));

  assert.ok(
    sourcePaths.includes(`/src/services/health/healthStore.${platform}.js`),
    `${platform} bundle lacks its health store`,
  );
  assert.deepEqual(
    sourcePaths.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    [PROJECT_ID, DEMO_LOGIN.email, DEMO_LOGIN.password].filter((text) => bundle.includes(text)),
    [],
  );
  console.log(`${platform}: ${sourcePaths.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, none from dev/`);
}
