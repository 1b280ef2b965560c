import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDataContext } from '@/data/dataContext';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';

const cleanupTasks = [];

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

/** Runs `task` after the current test. Tasks run in reverse order. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pageline-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens a DataContext on a real database and real files, and closes it after the test. */
export async function createTestData(
  services = createNodeDataServices(createTemporaryDirectory()),
) {
  const data = await openDataContext(services);
  registerCleanup(() => data.database.close());
  return data;
}

/** Lists the name of every file in the app's temporary directory and its subdirectories. */
export function listTemporaryFiles({ files }) {
  const directory = fileURLToPath(files.fileSystem.temporaryDirectoryUri);
  mkdirSync(directory, { recursive: true });
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}
