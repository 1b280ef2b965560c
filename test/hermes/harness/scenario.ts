import { openDataContext, type DataContext } from '@/data/dataContext';
import type { FileSystem, PickedFile } from '@/platform/fileSystem';
import type { Printer } from '@/platform/printer';
import type { DataServices } from '@/platform/services';
import { writeTemporaryFile } from '../../../dev/sample-case/writeTemporaryFile';
import { decodeValue, encodeValue, type SendCall } from './encoding';

/** The I/O that Node performs for a scenario. Hermes receives the recorded results. */
export interface HostServices extends Pick<
  DataServices,
  'openDatabaseConnection' | 'computeSha256'
> {
  fileSystem: FileSystem;
  printer: Printer;
  readExtraTranscripts(): Promise<{ name: string; bytes: Uint8Array }[]>;
}

export interface ScenarioContext extends Pick<HostServices, 'printer' | 'readExtraTranscripts'> {
  /** An empty database and file store. */
  data: DataContext;
  /** Writes a file as the system picker would deliver it. */
  pickFile(name: string, content: string | Uint8Array): Promise<PickedFile>;
  /** Fails the scenario if `value` differs between Node and Hermes. Await a promise first. */
  compare(label: string, value: unknown): void;
}

/** The export `runScenario` of each file in `scenarios/`. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

/** How one runtime reaches the host: Node records, and Hermes replays. */
export interface HostConnection {
  encodedServices: unknown;
  sendCall: SendCall;
  reportValue(label: string, encodedValue: unknown): void;
}

const FIXED_TIME = Date.UTC(2026, 5, 15, 12);

/** Stops the clock of this runtime, so that stored times are equal in both runs. */
export function freezeClock(): void {
  globalThis.Date = new Proxy(Date, {
    construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [FIXED_TIME]),
    get: (target, key) => (key === 'now' ? () => FIXED_TIME : Reflect.get(target, key)),
  });
}

/** Resolves after all pending promise callbacks have run. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function executeScenario(scenario: Scenario, host: HostConnection): Promise<void> {
  const services = decodeValue(host.encodedServices, host.sendCall) as HostServices;

  let idCount = 0;
  const generateId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const data = await openDataContext({ ...services, generateId });
  await scenario({
    data,
    printer: services.printer,
    readExtraTranscripts: services.readExtraTranscripts,
    pickFile: (name, content) =>
      writeTemporaryFile(
        data,
        name,
        typeof content === 'string' ? new TextEncoder().encode(content) : content,
      ),
    compare: (label, value) => host.reportValue(label, encodeValue(value)),
  });
  await data.database.close();
}
