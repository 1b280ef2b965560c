import type { Recording } from './encoding';
import { executeScenario, freezeClock, waitForNextTask, type Scenario } from './scenario';

declare function print(line: string): void;
/** Defined by the first line of the program that `runInHermes` writes. */
declare const RECORDING_JSON_BY_SCENARIO: Record<string, string>;

/** One line of the VM's output. */
export type ReplayEvent = { scenarioName: string } & (
  | { type: 'value'; label: string; value: unknown }
  | { type: 'callMismatch'; expected: unknown; actual: unknown }
  | { type: 'error'; stack: string }
  | { type: 'end' }
);

/** Allows for other work that waits on a few zero-delay timers before it sends the next call. */
const MAX_IDLE_TASK_COUNT = 20;

function printEvent(event: ReplayEvent): void {
  print(JSON.stringify(event));
}

function describeCall(call?: { name: string; argsJson: string }): unknown {
  return call ? { name: call.name, args: JSON.parse(call.argsJson) } : 'no further call';
}

/** Resolves when the scenario ends, or at its first service call that Node did not make. */
function replayScenario(scenarioName: string, scenario: Scenario): Promise<void> {
  const { encodedServices, calls }: Recording = JSON.parse(
    String(RECORDING_JSON_BY_SCENARIO[scenarioName]),
  );
  let callIndex = 0;
  return new Promise((resolve) => {
    function printMismatch(actualCall?: { name: string; argsJson: string }): void {
      const expected = describeCall(calls[callIndex]);
      printEvent({
        scenarioName,
        type: 'callMismatch',
        expected,
        actual: describeCall(actualCall),
      });
    }

    void executeScenario(scenario, {
      encodedServices,
      reportValue: (label, value) => printEvent({ scenarioName, type: 'value', label, value }),
      async sendCall(name, encodedArgs) {
        const argsJson = JSON.stringify(encodedArgs);
        // Concurrent calls can be sent in another order than in Node, so each waits until it is next.
        for (let idleTaskCount = 0; idleTaskCount < MAX_IDLE_TASK_COUNT;) {
          const previousIndex = callIndex;
          await waitForNextTask();
          const call = calls[callIndex];
          if (call?.name === name && call.argsJson === argsJson) {
            callIndex += 1;
            return call.outcome;
          }
          idleTaskCount = callIndex === previousIndex ? idleTaskCount + 1 : 0;
        }
        printMismatch({ name, argsJson });
        resolve();
        // The call stays pending, because the app could catch a rejection and continue.
        return new Promise(() => undefined);
      },
    })
      .then(
        () =>
          callIndex < calls.length ? printMismatch() : printEvent({ scenarioName, type: 'end' }),
        (error: Error) => printEvent({ scenarioName, type: 'error', stack: String(error.stack) }),
      )
      .then(resolve);
  });
}

/** The main function of the program that Hermes runs. */
export async function replayScenarios(scenariosByName: Record<string, Scenario>): Promise<void> {
  freezeClock();
  for (const [scenarioName, scenario] of Object.entries(scenariosByName)) {
    await replayScenario(scenarioName, scenario);
  }
}
