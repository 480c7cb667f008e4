import {InferenceSession} from 'onnxruntime-node';

/** The session's `run` blocks the calling thread. Each analysis thread has its own sessions, so they start no threads. */
export function createSession(modelBytes) {
  return InferenceSession.create(modelBytes, {intraOpNumThreads: 1, interOpNumThreads: 1});
}
