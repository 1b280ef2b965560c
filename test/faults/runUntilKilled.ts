// The child process of processKill.test.ts. Arguments: rootDirectory inputDirectory actionName writeIndex
import { openDataContext } from '@/data/dataContext';
import { createInterceptedServices } from './interceptWrites';
import { loadActionContext, USER_ACTIONS } from './userActions';

const [rootDirectory, inputDirectory, killedActionName, killedWriteIndex] = process.argv.slice(2);

const killProcess = () => process.kill(process.pid, 'SIGKILL');

async function runActions() {
  let remainingWriteCount = Infinity;
  const data = await openDataContext(
    createInterceptedServices(rootDirectory, () => {
      if (remainingWriteCount === 0) killProcess();
      remainingWriteCount -= 1;
    }),
  );
  for (const [actionName, runAction] of Object.entries(USER_ACTIONS)) {
    if (actionName === killedActionName) remainingWriteCount = Number(killedWriteIndex);
    await runAction(await loadActionContext(data, inputDirectory));
    if (actionName === killedActionName) killProcess();
  }
}

void runActions();
