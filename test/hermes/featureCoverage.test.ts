import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FEATURE_DIRECTORY = path.join(__dirname, '../../app/features');
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

test('a Hermes scenario imports code from each directory of app/features', () => {
  const scenarioSource = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => readFileSync(path.join(SCENARIO_DIRECTORY, fileName), 'utf8'))
    .join('')
    .replace(/^import type [^;]+;/gm, '');
  const uncoveredNames = readdirSync(FEATURE_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name)
    .filter((name) => !scenarioSource.includes(`from '@/features/${name}/`));
  expect(uncoveredNames).toEqual([]);
});
