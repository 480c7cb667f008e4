#!/usr/bin/env node
import {ensureSpeechModel} from '../src/analysis/speech/modelDownload.js';

try {
  console.log(`Speech model: ${await ensureSpeechModel({environment: process.env})}`);
} catch (error) {
  console.error(`Could not download the speech model: ${error.message}`);
  console.error('Unpack any Vosk model, and set SPEECH_MODEL_DIRECTORY to its directory.');
  process.exitCode = 1;
}
