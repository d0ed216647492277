import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { BackendCommands } from './backend-process.mts';

type RemoteCommands = {
  [Name in keyof BackendCommands]: (
    ...args: Parameters<BackendCommands[Name]>
  ) => Promise<Awaited<ReturnType<BackendCommands[Name]>>>;
};

const pendingCalls = new Map();
let child: ChildProcess;
let lastCallId = 0;

export async function startBackendProcess() {
  child = fork(join(__dirname, 'backend-process.mts'), {
    // swc-node reads the API's decorator settings from the tsconfig.json of this directory.
    cwd: join(__dirname, '../../../dev/server'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  await once(child, 'message');
  child.on('message', ({ callId, result, errorMessage }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    if (errorMessage) reject(new Error(errorMessage));
    else resolve(result);
  });
}

export async function stopBackendProcess() {
  child.disconnect();
  await once(child, 'exit');
}

function callBackend(name: string, args: unknown[]) {
  lastCallId += 1;
  child.send({ callId: lastCallId, name, args });
  return new Promise((resolve, reject) => pendingCalls.set(lastCallId, { resolve, reject }));
}

/** Each method calls the command of the same name in `backend-process.mts`. */
export const backend = new Proxy({} as RemoteCommands, {
  get:
    (_target, name: string) =>
    (...args: unknown[]) =>
      callBackend(name, args),
});
