// Keeps video processing from slowing the API on the same machine.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import os from 'node:os';

const NICENESS_INCREMENT = 10;

/** Like `nice`, for this process and for the threads and programs that it starts. */
export function lowerProcessPriority() {
  const priority = Math.min(os.getPriority() + NICENESS_INCREMENT, os.constants.priority.PRIORITY_LOW);
  // On Linux a priority belongs to one thread, and Node has started several by now.
  const threadIds = process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [process.pid];
  for (const threadId of threadIds) {
    os.setPriority(threadId, priority);
  }
}

/**
 * Runs `scriptPath worker` as a child process, and resolves once it has started. The child stops when its IPC channel
 * closes, and so also when this process is killed.
 * @returns {Promise<{stop: () => void, exitCode: Promise<number>}>}
 */
export async function startWorkerProcess(scriptPath) {
  const child = fork(scriptPath, ['worker']);
  const exitCode = once(child, 'exit').then(([code]) => code ?? 1);
  const hasStarted = await Promise.race([once(child, 'message').then(() => true), exitCode.then(() => false)]);
  if (!hasStarted) {
    throw new Error(`The worker process exited with code ${await exitCode}`);
  }
  return {exitCode, stop: () => child.connected && child.disconnect()};
}
