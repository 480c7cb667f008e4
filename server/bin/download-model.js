#!/usr/bin/env node
import {ensureSpeechModel} from '../src/analysis/speech/modelDownload.js';

try {
  console.log(`Speech model: ${await ensureSpeechModel({environment: process.env, onProgress: console.log})}`);
} catch (error) {
  console.error(`Could not download the speech model: ${error.message}`);
  console.error('To use files from another machine, copy them into a directory and set SPEECH_MODEL_DIRECTORY to it.');
  process.exitCode = 1;
}
