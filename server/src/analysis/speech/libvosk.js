// Bindings to the C library in the `vosk` package. The package's own JavaScript wrapper needs ffi-napi, which does
// not compile on Node 20.
import {createRequire} from 'node:module';
import {promisify} from 'node:util';
import koffi from 'koffi';

const LIBRARY_FILES = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
  'win32-x64': 'win-x86_64/libvosk.dll',
};
const ERRORS_ONLY_LOG_LEVEL = -2;

const platform = `${process.platform}-${process.arch}`;
if (!LIBRARY_FILES[platform]) {
  throw new Error(`the vosk package has no library for ${platform}; set TRANSCRIPTION_SERVER_URL`);
}

// Kaldi is written for the stack of an ordinary thread, which is larger than koffi's default.
koffi.config({async_stack_size: 8 * 2 ** 20});
const library = koffi.load(createRequire(import.meta.url).resolve(`vosk/lib/${LIBRARY_FILES[platform]}`));
library.func('void vosk_set_log_level(int level)')(ERRORS_ONLY_LOG_LEVEL);

/** Binds a function that runs on libuv's thread pool. */
function bindAsync(signature) {
  return promisify(library.func(signature).async);
}

export const loadModel = bindAsync('void *vosk_model_new(const char *directory)');
export const freeModel = bindAsync('void vosk_model_free(void *model)');
export const createRecognizer = bindAsync('void *vosk_recognizer_new(void *model, float sample_rate)');
export const freeRecognizer = bindAsync('void vosk_recognizer_free(void *recognizer)');
export const setWordTimes = library.func('void vosk_recognizer_set_words(void *recognizer, int enabled)');
/** Resolves to 1 at a pause, 0 within speech, and -1 on an error. */
export const acceptSamples = bindAsync(
  'int vosk_recognizer_accept_waveform_s(void *recognizer, const int16_t *samples, int sample_count)',
);
export const getResult = bindAsync('const char *vosk_recognizer_result(void *recognizer)');
export const getFinalResult = bindAsync('const char *vosk_recognizer_final_result(void *recognizer)');
