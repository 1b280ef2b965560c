import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const PLATFORMS = ['ios', 'android'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pageline-export-'));
const readOutput = (platform, filePath) =>
  readFileSync(path.join(outputDirectory, platform, filePath));
const getBundlePath = (platform) =>
  JSON.parse(readOutput(platform, 'metadata.json')).fileMetadata[platform].bundle;

function exportBundle(platform) {
  const options = ['--platform', platform, '--output-dir', path.join(outputDirectory, platform)];
  return runExpo(PROJECT_DIRECTORY, 'export', '--source-maps', ...options);
}

// One export of both platforms does most of its work on a single core.
beforeAll(() => Promise.all(PLATFORMS.map(exportBundle)));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(platform, getBundlePath(platform)).subarray(0, 8).toString('hex')).toBe(
      HERMES_MAGIC_NUMBER,
    );
  });

  test('contains no module from dev/, test/ or bench/', () => {
    const { sources } = JSON.parse(readOutput(platform, `${getBundlePath(platform)}.map`));
    expect(sources).toContain('/app/index.ts');
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  });
});
