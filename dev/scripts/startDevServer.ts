import { spawnSync } from 'node:child_process';

const EMPTY_OPTION = '--empty';

const options = process.argv.slice(2);
const expoOptions = options.filter((option) => option !== EMPTY_OPTION);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...expoOptions],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root project holds the TypeScript configuration and the dependencies.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_START_EMPTY: String(options.includes(EMPTY_OPTION)),
    },
  },
);

process.exit(status ?? 1);
