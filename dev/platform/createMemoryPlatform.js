import {useEffect, useEffectEvent} from 'react';
import {TextInput, View} from 'react-native';
import {createCommonServices, createSimulatedBackground} from './createCommonServices';
import {createEmitter} from './createEmitter';
import {createSimulatedRecording} from './createSimulatedRecording';
import {createStoredFiles, sendWithFetch} from './createStoredFiles';
import {createVideoBytes, readDurationSec} from './memoryVideo';

function createMemoryCamera(bytesByName) {
  const controller = {
    hasTorch: true,
    canPause: true,
    startRecording: async ({name, maxDurationSec}) =>
      createSimulatedRecording({
        maxDurationSec,
        writeFile: (durationSec) => bytesByName.set(name, createVideoBytes({durationSec})),
      }),
  };

  function Preview({isActive, onReady, style}) {
    const reportReady = useEffectEvent(() => onReady(controller));
    useEffect(() => {
      if (isActive) {
        reportReady();
      }
    }, [isActive]);
    return <View style={style} testID="camera-preview" />;
  }

  return {Preview, fileExtension: 'mp4'};
}

function createMemoryCompressor(bytesByName) {
  return {
    probe: async (name) => ({durationSec: readDurationSec(bytesByName.get(name))}),
    hasAudio: async () => true,
    createThumbnail: async ({targetName}) => bytesByName.set(targetName, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)),

    /** The output is the first half of the source. */
    async compress({sourceName, targetName, onProgress}) {
      const source = bytesByName.get(sourceName);
      bytesByName.set(targetName, source.slice(0, Math.ceil(source.length / 2)));
      onProgress?.(1);
    },
  };
}

function DateDialog({isVisible, date, onConfirm}) {
  return isVisible && <TextInput testID="date-dialog" value={date} onChangeText={onConfirm} />;
}

/**
 * Device services for Jest. `sendRequest({method, url, headers, body, signal})` carries file transfers and resolves
 * with `{status, headers, body}`.
 */
export function createMemoryPlatform({sendRequest = sendWithFetch, initialUrl, languageTag = 'en-US'} = {}) {
  const {controls, ...services} = createCommonServices({initialUrl});
  const valuesByKey = new Map();
  const bytesByName = new Map();
  const onlineEmitter = createEmitter();
  const files = createStoredFiles({store: bytesByName, sendRequest, createUri: (name) => `memory://${name}`});
  const chosenVideos = [];
  let isOnline = true;
  let documentBytes = null;

  return {
    ...services,
    storage: {
      getItem: async (key) => valuesByKey.get(key) ?? null,
      getAllKeys: async () => [...valuesByKey.keys()],
      setItem: async (key, value) => valuesByKey.set(key, value),
      removeItem: async (key) => valuesByKey.delete(key),
    },
    files,
    background: createSimulatedBackground({files}),
    camera: createMemoryCamera(bytesByName),
    compressor: createMemoryCompressor(bytesByName),
    videoPicker: {
      pickVideos: async () =>
        chosenVideos.splice(0).map(({fileName, bytes}) => ({
          fileName,
          extension: 'mp4',
          moveTo: (name) => files.writeBytes(name, bytes),
        })),
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return onlineEmitter.subscribe(listener);
      },
    },
    documents: {
      pickFile: async () => documentBytes && {size: documentBytes.length, readBytes: async () => documentBytes},
    },
    datePicker: {Dialog: DateDialog},
    device: {getLanguageTag: () => languageTag},
    controls: {
      ...controls,
      writeFile: (name, bytes) => bytesByName.set(name, bytes),
      readFile: (name) => bytesByName.get(name),
      /** Sets the `{fileName, bytes}` that the next picker returns. */
      chooseVideos: (videos) => chosenVideos.push(...videos),
      chooseDocument: (bytes) => (documentBytes = bytes),
      setOnline(value) {
        isOnline = value;
        onlineEmitter.emit(value);
      },
    },
  };
}
