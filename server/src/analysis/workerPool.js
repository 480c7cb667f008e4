import Piscina from 'piscina';
import {AnalysisError} from '../base/AnalysisError.js';

/** Runs the tasks of workerTasks.js off the event loop. Threads start on demand and keep their models loaded. */
export function createWorkerPool({threadCount}) {
  // ONNX Runtime sends telemetry from version 1.29. Native code sees only what the main thread sets in process.env.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina({
    filename: new URL('./workerTasks.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: Infinity,
    atomics: 'disabled',
  });

  async function runTask(name, input, {signal} = {}) {
    // Tasks are short. Piscina would abort one by ending its thread, and the loaded models with it.
    signal?.throwIfAborted();
    const {output, analysisError} = await pool.run(input, {name});
    if (analysisError) {
      throw new AnalysisError(analysisError.code, analysisError.message);
    }
    return output;
  }

  return {
    threadCount,
    runTask,
    /** Reaches every thread only while the pool is idle. */
    runTaskOnEachThread: (name, input) => Promise.all(Array.from({length: threadCount}, () => runTask(name, input))),
    close: () => pool.close(),
  };
}
