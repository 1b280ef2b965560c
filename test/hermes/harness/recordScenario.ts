import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { createNodePrinter } from '../../../dev/node/nodePrinter';
import {
  decodeValue,
  encodeValue,
  type HostFunction,
  type Recording,
  type SendCall,
} from './encoding';
import { executeScenario, waitForNextTask, type HostServices, type Scenario } from './scenario';

export interface NodeRun {
  recording: Recording;
  comparedValues: { label: string; value: unknown }[];
}

function createHostServices(rootDirectory: string, transcriptPaths: string[]): HostServices {
  const { openDatabaseConnection, computeSha256, fileSystem } =
    createNodeDataServices(rootDirectory);
  return {
    openDatabaseConnection,
    computeSha256,
    fileSystem,
    printer: createNodePrinter(fileSystem),
    readExtraTranscripts: () =>
      Promise.all(
        transcriptPaths.map(async (transcriptPath) => ({
          name: path.basename(transcriptPath),
          bytes: await fs.readFile(transcriptPath),
        })),
      ),
  };
}

/** Runs `scenario` in Node on real SQLite, files and Chromium, and records each service call. */
export async function recordScenario(
  scenario: Scenario,
  transcriptPaths: string[],
): Promise<NodeRun> {
  const rootDirectory = await fs.mkdtemp(path.join(tmpdir(), 'pageline-hermes-'));
  const calls: Recording['calls'] = [];
  const comparedValues: NodeRun['comparedValues'] = [];

  const functionsByName = new Map<string, HostFunction>();
  function registerFunction(hostFunction: HostFunction, propertyPath: string): string {
    // The number distinguishes the methods of two connections or file handles.
    const name = `${propertyPath}#${functionsByName.size}`;
    functionsByName.set(name, hostFunction);
    return name;
  }

  const executeCall: SendCall = async (name, encodedArgs) => {
    await waitForNextTask();
    const args = decodeValue(encodedArgs, sendCall) as unknown[];
    const outcome = await Promise.resolve()
      .then(() => functionsByName.get(name)?.(...args))
      .then(
        (result) => ({ result: encodeValue(result, registerFunction) }),
        (error: unknown) => ({ error: encodeValue(error) }),
      );
    calls.push({ name, argsJson: JSON.stringify(encodedArgs), outcome });
    return outcome;
  };

  // Calls complete one at a time, so that Hermes can repeat the order of concurrent work.
  let queueTail: Promise<unknown> = Promise.resolve();
  const sendCall: SendCall = (name, encodedArgs) => {
    const outcome = queueTail.then(() => executeCall(name, encodedArgs));
    queueTail = outcome;
    return outcome;
  };

  const services = createHostServices(rootDirectory, transcriptPaths);
  const encodedServices = encodeValue(services, registerFunction);
  try {
    await executeScenario(scenario, {
      encodedServices,
      sendCall,
      reportValue: (label, value) => comparedValues.push({ label, value }),
    });
  } finally {
    await fs.rm(rootDirectory, { recursive: true, force: true });
  }
  return { recording: { encodedServices, calls }, comparedValues };
}
