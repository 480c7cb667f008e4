import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {createClient} from './testServer.js';
import {waitUntil} from './waitUntil.js';

const PRODUCTION_ENTRY_PATH = fileURLToPath(new URL('../../bin/start.js', import.meta.url));
const STAND_IN_ENTRY_PATH = fileURLToPath(new URL('standInProcess.js', import.meta.url));

/**
 * Spawns bin/start.js, or with `hasStandInAnalysis` standInProcess.js. It inherits only PATH and the PG* variables.
 * @param {{componentNames?: string[], environment: object, hasStandInAnalysis?: boolean, commandPrefix?: string[]}} options
 */
export function spawnServerProcess({componentNames = [], environment, hasStandInAnalysis = false, commandPrefix = []}) {
  const entryPath = hasStandInAnalysis ? STAND_IN_ENTRY_PATH : PRODUCTION_ENTRY_PATH;
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, entryPath, ...componentNames];
  const inheritedEntries = Object.entries(process.env).filter(([name]) => /^(PATH$|PG)/.test(name));
  const child = spawn(command, commandArguments, {
    env: {...Object.fromEntries(inheritedEntries), ...environment},
    stdio: ['ignore', 'pipe', 'pipe', ...(hasStandInAnalysis ? ['ipc'] : [])],
  });
  const outputLines = [];
  const messages = [];
  [child.stdout, child.stderr].forEach((stream) =>
    createInterface(stream).on('line', (line) => outputLines.push(line)),
  );
  child.on('message', (message) => messages.push(message));
  let isRunning = true;
  const exit = once(child, 'close').then(([code, signal]) => {
    isRunning = false;
    return {code, signal};
  });

  function waitWhileRunning(getValue) {
    return waitUntil(() => {
      const value = getValue();
      if (!value && !isRunning) {
        throw new Error(`process ${child.pid} has exited:\n${outputLines.join('\n')}`);
      }
      return value;
    });
  }

  const findLine = (text) => outputLines.find((line) => line.includes(text));
  const waitForOutput = (text) => waitWhileRunning(() => findLine(text));
  const waitForMessage = (type, id) =>
    waitWhileRunning(() => messages.some((message) => message.type === type && message.id === id));

  const serverProcess = {
    pid: child.pid,
    /** Resolves to `{code, signal}`. */
    exit,
    isRunning: () => isRunning,
    getOutput: () => outputLines.join('\n'),
    waitForOutput,
    request: (token) => createClient(serverProcess.url, token),

    /** Sets `url` if the process has the API component. */
    async waitUntilStarted() {
      await waitForOutput('"msg":"started"');
      const listeningLine = findLine('"msg":"API is listening"');
      serverProcess.url = listeningLine && `http://127.0.0.1:${JSON.parse(listeningLine).port}`;
      return serverProcess;
    },

    /** Sends `signal` and waits for the exit. */
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },

    /**
     * Makes a stand-in process pause before its next call of `target`, such as 'analysis.generateSop', or
     * 'storage.read' with a key that includes `keyPart`.
     */
    async setBreakpoint(target, keyPart) {
      const id = randomUUID();
      child.send({type: 'set', id, target, keyPart});
      await waitForMessage('set', id);
      return {waitUntilPaused: () => waitForMessage('paused', id), resume: () => child.send({type: 'resume', id})};
    },
  };
  return serverProcess;
}
