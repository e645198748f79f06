// Usage: npm run screenshots -- OUTPUT_DIRECTORY [--only NAME_PATTERN] [--widths 320,390,840] [--text-scale 1.3]
import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPreview } from '../browser/preview.js';
import { captureScene } from './captureScene.js';

const SCENES_DIRECTORY = path.join(import.meta.dirname, 'scenes');

async function loadScenes(namePattern) {
  const fileNames = await readdir(SCENES_DIRECTORY);
  const modules = await Promise.all(fileNames.map((fileName) => import(path.join(SCENES_DIRECTORY, fileName))));
  return modules.flatMap(({ scenes }) => scenes).filter(({ name }) => new RegExp(namePattern).test(name));
}

async function captureScenes({ outputDirectory, only, widths, textScale }) {
  const scenes = await loadScenes(only);
  const { openPage, stopPreview } = await startPreview();
  try {
    for (const scene of scenes) {
      const errors = await captureScene({ scene, openPage, outputDirectory, widths, textScale });
      console.log(`${scene.name}: ${errors.join('\n') || 'ok'}`);
      if (errors.length > 0) process.exitCode = 1;
    }
  } finally {
    await stopPreview();
  }
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      widths: { type: 'string', default: '390,840' },
      'text-scale': { type: 'string', default: '1' },
    },
  });
  if (positionals.length !== 1) throw new Error('Expected one argument: OUTPUT_DIRECTORY');
  const widths = values.widths.split(',').map(Number);
  return {
    outputDirectory: path.resolve(positionals[0]),
    only: values.only,
    widths,
    textScale: Number(values['text-scale']),
  };
}

if (process.env.SCREENSHOT_OPTIONS) {
  await captureScenes(JSON.parse(process.env.SCREENSHOT_OPTIONS));
} else {
  // Runs this file again inside the emulators. The options travel in the environment, which needs no shell quoting.
  const env = { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(parseOptions()) };
  const npmArguments = [
    'run',
    '--silent',
    'with-emulators',
    '--',
    '--log-verbosity',
    'QUIET',
    'node dev/screenshots/run.js',
  ];
  process.exitCode = spawnSync('npm', npmArguments, { env, stdio: 'inherit' }).status;
}
