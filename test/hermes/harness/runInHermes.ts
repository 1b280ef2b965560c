import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import type { Recording } from './encoding';
import type { ReplayEvent } from './replayScenarios';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
// Long enough for all scenarios with several extra transcripts.
const TIMEOUT_MS = 1_200_000;

/** Bundles the scenarios with the project's Metro configuration, as a release build for iOS. */
function bundleScenarios(scenarioNames: string[]): string {
  const entryPath = path.join(OUTPUT_DIRECTORY, 'entry.js');
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'bundle.js');
  const properties = scenarioNames.map(
    (name) => `'${name}': (context) => require('../scenarios/${name}').runScenario(context)`,
  );
  fs.writeFileSync(
    entryPath,
    `require('../harness/installGlobals');
     require('../harness/replayScenarios').replayScenarios({ ${properties.join(', ')} });`,
  );
  execFileSync(
    process.execPath,
    [
      ...[require.resolve('expo/bin/cli'), 'export:embed', '--platform', 'ios', '--dev', 'false'],
      ...['--minify', 'false', '--unstable-transform-profile', 'hermes-stable'],
      ...['--entry-file', entryPath, '--bundle-output', bundlePath, '--max-workers', '1'],
    ],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
  return fs.readFileSync(bundlePath, 'utf8');
}

/** Replays each recording in the VM at `hermesPath`, and returns the events that it printed. */
export function runInHermes(
  hermesPath: string,
  recordingsByScenario: Record<string, Recording>,
): ReplayEvent[] {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundle = bundleScenarios(Object.keys(recordingsByScenario));
  const recordingsJson = JSON.stringify(
    mapValues(recordingsByScenario, (recording) => JSON.stringify(recording)),
  );
  const programPath = path.join(OUTPUT_DIRECTORY, 'program.js');
  // No line break is added, so the line numbers of a stack trace are those of bundle.js.
  fs.writeFileSync(programPath, `var RECORDING_JSON_BY_SCENARIO = ${recordingsJson};${bundle}`);
  try {
    return execFileSync(hermesPath, ['-O', '-w', programPath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      timeout: TIMEOUT_MS,
    })
      .split('\n')
      .filter((line) => line !== '')
      .map((line) => JSON.parse(line));
  } finally {
    // The program contains the text of any extra transcripts.
    fs.rmSync(programPath);
  }
}
