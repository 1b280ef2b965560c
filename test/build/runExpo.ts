import { omit } from 'es-toolkit';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export async function runExpo(workingDirectory, ...expoArguments) {
  // Under NODE_ENV=test, Babel would compile for Jest instead of for Hermes.
  const environment = omit(process.env, ['NODE_ENV', 'JEST_WORKER_ID']);
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
