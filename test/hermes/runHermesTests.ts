// Usage: npm run test:hermes -- [scenario name]... [--transcript <file>]...
// Runs each file of scenarios/ in Node, replays it in Hermes, and prints what differs.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isEqual, mapValues } from 'es-toolkit';
import which from 'which';
import { recordScenario, type NodeRun } from './harness/recordScenario';
import type { ReplayEvent } from './harness/replayScenarios';
import { runInHermes } from './harness/runInHermes';
import { freezeClock } from './harness/scenario';

const loadModule = createRequire(__filename);
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
/** The number of characters that are printed on each side of a difference. */
const CONTEXT_LENGTH = 200;

function formatDifference(subject: string, nodeValue: unknown, hermesValue: unknown): string {
  const [nodeJson, hermesJson] = [JSON.stringify(nodeValue), JSON.stringify(hermesValue)];
  let offset = 0;
  while (offset < nodeJson.length && nodeJson[offset] === hermesJson[offset]) offset += 1;
  const getExcerpt = (json: string) =>
    json.slice(Math.max(0, offset - CONTEXT_LENGTH), offset + CONTEXT_LENGTH);
  return [
    `${subject} differs at offset ${offset}`,
    `    Node:   ${getExcerpt(nodeJson)}`,
    `    Hermes: ${getExcerpt(hermesJson)}`,
  ].join('\n');
}

function listFailures({ comparedValues }: NodeRun, events: ReplayEvent[]): string[] {
  const failures: string[] = [];
  const remainingValues = [...comparedValues];
  for (const event of events) {
    if (event.type === 'value') {
      const expected = remainingValues.shift();
      const actual = { label: event.label, value: event.value };
      if (!isEqual(JSON.parse(JSON.stringify(expected ?? null)), actual)) {
        failures.push(formatDifference(`"${event.label}"`, expected ?? null, actual));
      }
    } else if (event.type === 'callMismatch') {
      const subject = `The service call ${JSON.stringify(event.actual).slice(0, 100)}`;
      return [...failures, formatDifference(subject, event.expected, event.actual)];
    } else if (event.type === 'error') {
      return [...failures, `Hermes threw (line numbers are of dist/bundle.js): ${event.stack}`];
    } else {
      return [...failures, ...remainingValues.map(({ label }) => `Hermes skipped "${label}"`)];
    }
  }
  return [...failures, 'Hermes exited while this scenario or an earlier one was pending'];
}

function printResult(title: string, failures: string[]): void {
  console.log(`${failures.length > 0 ? 'FAIL' : 'PASS'} ${title}`);
  for (const failure of failures) console.log(`  ${failure}`);
  if (failures.length > 0) process.exitCode = 1;
}

async function runHermesTests(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { transcript: { type: 'string', multiple: true, default: [] } },
  });
  const hermesPath = process.env.HERMES_PATH || which.sync('hermes', { nothrow: true });
  if (!hermesPath) throw new Error('No Hermes VM: set HERMES_PATH, or put hermes on PATH');
  const scenarioNames =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);

  freezeClock();
  const nodeRuns: Record<string, NodeRun> = {};
  for (const name of scenarioNames) {
    console.log(`Recording ${name} in Node`);
    const { runScenario } = loadModule(path.join(SCENARIO_DIRECTORY, name));
    try {
      nodeRuns[name] = await recordScenario(runScenario, values.transcript);
    } catch (error) {
      printResult(name, [`Node threw: ${(error as Error).stack}`]);
    }
  }

  console.log('Replaying in Hermes');
  const events = runInHermes(
    hermesPath,
    mapValues(nodeRuns, ({ recording }) => recording),
  );
  for (const [name, nodeRun] of Object.entries(nodeRuns)) {
    const failures = listFailures(
      nodeRun,
      events.filter(({ scenarioName }) => scenarioName === name),
    );
    const counts = `${nodeRun.comparedValues.length} values, ${nodeRun.recording.calls.length} calls`;
    printResult(`${name} (${counts})`, failures);
  }
}

runHermesTests().catch((error: Error) => {
  console.error(error.stack);
  process.exitCode = 1;
});
