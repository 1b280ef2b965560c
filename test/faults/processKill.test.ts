import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { openDataContext } from '@/data/dataContext';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';
import { createTemporaryDirectory, createTestData } from '../helpers/testData';
import { describeStoredData } from './describeStoredData';
import { expectIntegrity } from './expectIntegrity';
import { createInterceptedServices } from './interceptWrites';
import { loadActionContext, USER_ACTIONS } from './userActions';
import { writeInputFiles } from './writeInputFiles';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 18);
const TIMEOUT_PER_KILL_MS = 20_000;
const KILLED_ACTION_NAMES = [
  'importTranscript',
  'importSecondTranscript',
  'importExhibit',
  'codeAllHits',
  'attachVideo',
  'trimClip',
  'replaceTranscript',
  'removeMediaFile',
  'saveReport',
  'importPackage',
  'deleteTranscript',
  'deleteCase',
];

/** Runs every action without a fault, and records its write count and the data before and after it. */
async function recordReferenceRun(inputDirectory) {
  let writeCount = 0;
  const data = await createTestData(
    createInterceptedServices(createTemporaryDirectory(), () => (writeCount += 1)),
  );
  const recordByActionName = {};
  for (const [actionName, runAction] of Object.entries(USER_ACTIONS)) {
    const dataBefore = await describeStoredData(data);
    writeCount = 0;
    await runAction(await loadActionContext(data, inputDirectory));
    recordByActionName[actionName] = {
      writeCount,
      dataBefore,
      dataAfter: await describeStoredData(data),
    };
  }
  return recordByActionName;
}

function bundleChildScript() {
  const outfile = path.join(createTemporaryDirectory(), 'runUntilKilled.cjs');
  buildSync({
    entryPoints: [path.join(__dirname, 'runUntilKilled.ts')],
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    outfile,
  });
  return outfile;
}

test(
  `after each of ${KILL_COUNT} kills, finished actions are present and the interrupted one is complete or absent`,
  async () => {
    const inputDirectory = await writeInputFiles();
    const recordByActionName = await recordReferenceRun(inputDirectory);
    const scriptPath = bundleChildScript();
    // An index equal to the write count kills the process just after the action has finished.
    const killPoints = KILLED_ACTION_NAMES.flatMap((actionName) =>
      Array.from({ length: recordByActionName[actionName].writeCount + 1 }, (_, writeIndex) => ({
        actionName,
        writeIndex,
      })),
    );
    expect(killPoints.length).toBeGreaterThanOrEqual(KILL_COUNT);
    const [shuffledPoints] = fc.sample(
      fc.shuffledSubarray(killPoints, { minLength: killPoints.length }),
      { seed: 20260303, numRuns: 1 },
    );

    for (const { actionName, writeIndex } of shuffledPoints.slice(0, KILL_COUNT)) {
      const { writeCount, dataBefore, dataAfter } = recordByActionName[actionName];
      const rootDirectory = createTemporaryDirectory();
      const { signal, stderr } = spawnSync(
        process.execPath,
        [scriptPath, rootDirectory, inputDirectory, actionName, writeIndex],
        {
          encoding: 'utf8',
          env: { NODE_PATH: path.join(__dirname, '../../node_modules') },
        },
      );
      expect({ signal, stderr }).toEqual({ signal: 'SIGKILL', stderr: '' });

      const data = await openDataContext(createNodeDataServices(rootDirectory));
      await expectIntegrity(data);
      const allowedStates = writeIndex === writeCount ? [dataAfter] : [dataBefore, dataAfter];
      expect(allowedStates).toContainEqual(await describeStoredData(data));
      await data.database.close();
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
