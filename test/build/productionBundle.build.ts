import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pageline-export-'));
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath));
const getBundlePath = (platform) =>
  JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;

beforeAll(() =>
  runExpo(PROJECT_DIRECTORY, 'export', '--source-maps', '--output-dir', outputDirectory),
);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(getBundlePath(platform)).subarray(0, 8).toString('hex')).toBe(
      HERMES_MAGIC_NUMBER,
    );
  });

  test('holds nothing from dev/, test/ or bench/', () => {
    const { sources } = JSON.parse(readOutput(`${getBundlePath(platform)}.map`));
    expect(sources).toContain('/app/index.ts');
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  });
});
