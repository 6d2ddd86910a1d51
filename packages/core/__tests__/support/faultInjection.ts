import { createNodeContext } from '@yardbook/dev/node/nodeContext';
import { createNodeImageProcessor } from '@yardbook/dev/node/nodeImageProcessor';
import { createNodeSqlDriver } from '@yardbook/dev/node/nodeSqlDriver';
import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { CoreContext } from '../../src/context';
import { cleanUpStorage } from '../../src/files/startupCleanup';
import { createTemporaryDirectory, TEST_NOW } from './testContext';

// A "device" here is a document directory that also holds the SQLite file.

const DATABASE_NAME = 'yardbook.db';

type CallHook = (callName: string) => void;

/** Calls run one at a time, so that a hook never sees the directory in the middle of a call. */
let lastCall: Promise<unknown> = Promise.resolve();

function enqueueCall<T>(runCall: () => Promise<T>): Promise<T> {
  const call = lastCall.then(runCall, runCall);
  lastCall = call;
  return call;
}

/** Calls `beforeCall` ahead of each asynchronous method, also of the readers and writers opened. */
function interceptCalls<T extends object>(target: T, beforeCall: CallHook): T {
  const members = Object.entries(target).map(([name, member]: [string, unknown]) => {
    if (typeof member !== 'function' || name === 'resolveUri') return [name, member];
    const method = member as (...parameters: unknown[]) => Promise<object>;
    const runCall = async (parameters: unknown[]) => {
      try {
        beforeCall(typeof parameters[0] === 'string' ? `${name} ${parameters[0]}` : name);
      } catch (error) {
        // A failed close still releases its descriptor.
        if (name === 'close') await method();
        throw error;
      }
      const result = await method(...parameters);
      return name.startsWith('open') ? interceptCalls(result, beforeCall) : result;
    };
    return [name, (...parameters: unknown[]) => enqueueCall(() => runCall(parameters))];
  });
  return Object.fromEntries(members) as T;
}

/** Copies the files as they are, including SQLite's log. A lock dies with its process. */
function copyDevice(directory: string): string {
  const copyDirectory = createTemporaryDirectory();
  cpSync(directory, copyDirectory, { recursive: true, filter: (path) => !path.endsWith('.lock') });
  return copyDirectory;
}

/** Opens the device as a launch does, and gives `operation` a context that reports each call. */
async function launchDevice<T>(
  directory: string,
  operation: (context: CoreContext, setCallHook: (hook: CallHook | null) => void) => Promise<T>,
): Promise<T> {
  let callHook: CallHook | null = null;
  const beforeCall: CallHook = (callName) => callHook?.(callName);
  const sqlDriver = createNodeSqlDriver(join(directory, DATABASE_NAME));
  // Only the process stops, not the machine, so flushing to disk would only cost time.
  await sqlDriver.runStatement('PRAGMA synchronous = OFF', []);
  const nodeContext = await createNodeContext(directory, interceptCalls(sqlDriver, beforeCall));
  const files = interceptCalls(nodeContext.files, beforeCall);
  let idCount = 0;
  const context: CoreContext = {
    database: nodeContext.database,
    files,
    images: createNodeImageProcessor(files),
    // Every run generates the same ids, so that the results of two runs can be compared.
    createId: () => `generated-${++idCount}`,
    getNow: () => TEST_NOW,
  };
  try {
    await cleanUpStorage(context);
    return await operation(context, (hook) => (callHook = hook));
  } finally {
    await context.database.destroy();
  }
}

export interface FaultScenario<State> {
  /** Stores the data that exists before the operation. */
  setUp: (context: CoreContext) => Promise<unknown>;
  runOperation: (context: CoreContext) => Promise<unknown>;
  /** Reads whatever must be wholly old or wholly new. */
  readState: (context: CoreContext) => Promise<State>;
}

/** Runs the scenario once without a fault, to learn its calls and its old and new state. */
export async function prepareFaultScenario<State>(scenario: FaultScenario<State>) {
  const { setUp, runOperation, readState } = scenario;
  const initialDirectory = createTemporaryDirectory();
  await launchDevice(initialDirectory, (context) => setUp({ ...context, createId: randomUUID }));

  async function readStateAfterLaunch(directory: string): Promise<State> {
    const state = await launchDevice(directory, readState);
    rmSync(directory, { recursive: true });
    return state;
  }

  async function runOnCopy(beforeCall: (callName: string, directory: string) => void) {
    const directory = copyDevice(initialDirectory);
    const isRejected = await launchDevice(directory, async (context, setCallHook) => {
      setCallHook((callName) => beforeCall(callName, directory));
      const [{ status }] = await Promise.allSettled([runOperation(context)]);
      setCallHook(null);
      return status === 'rejected';
    });
    return { isRejected, state: await readStateAfterLaunch(directory) };
  }

  const callNames: string[] = [];
  const oldState = await readStateAfterLaunch(copyDevice(initialDirectory));
  const { state: newState } = await runOnCopy((callName) => callNames.push(callName));

  return {
    oldState,
    newState,
    callNames,

    /** Rejects the call at `callIndex`, lets the operation end, and launches again. */
    failCall: (callIndex: number) => {
      let callCount = 0;
      return runOnCopy((callName) => {
        if (callCount++ === callIndex) throw new Error(`Injected failure of ${callName}`);
      });
    },

    /** Returns the state that a launch finds if the process is killed before each call. */
    crashAtEachCall: async (): Promise<State[]> => {
      const crashedDirectories: string[] = [];
      await runOnCopy((_callName, directory) => crashedDirectories.push(copyDevice(directory)));
      const states: State[] = [];
      for (const directory of crashedDirectories)
        states.push(await readStateAfterLaunch(directory));
      return states;
    },
  };
}
