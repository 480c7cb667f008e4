/* eslint-env browser */
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {createEmitter} from './createEmitter';
import {createSimulatedRecording} from './createSimulatedRecording';

const THUMBNAIL_TIME_SEC = 1;
// The samples are landscape, and a phone's camera fills a portrait screen.
const VIDEO_STYLE = {width: '100%', height: '100%', objectFit: 'cover'};

const fetchBytes = async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer());

/** A camera that shows the chosen video in a loop. Every recording is a copy of that whole video. */
export function createBrowserCamera({store, sampleVideos}) {
  const changeEmitter = createEmitter();
  let videoUrl = sampleVideos[0]?.url;

  /** `choice` is the name of a sample, or a File. */
  function chooseVideo(choice) {
    videoUrl =
      choice instanceof Blob ? URL.createObjectURL(choice) : sampleVideos.find(({name}) => name === choice).url;
    changeEmitter.emit();
  }

  const controller = {
    hasTorch: true,
    canPause: true,
    async startRecording({name, maxDurationSec}) {
      // Written first, so that a reload during the recording leaves a file, as it does on a phone.
      await store.set(name, await fetchBytes(videoUrl));
      return createSimulatedRecording({maxDurationSec, writeFile() {}});
    },
  };

  function Preview({isActive, isTorchOn, onReady, style}) {
    const url = useSyncExternalStore(changeEmitter.subscribe, () => videoUrl);
    const reportReady = useEffectEvent(() => onReady(controller));
    useEffect(() => {
      if (isActive) {
        reportReady();
      }
    }, [isActive]);
    const filter = isTorchOn ? 'brightness(1.1)' : 'none';
    return (
      <View style={style} aria-hidden>
        {isActive && <video src={url} style={{...VIDEO_STYLE, filter}} autoPlay loop muted playsInline />}
      </View>
    );
  }

  return {Preview, chooseVideo};
}

/** Picks videos with the browser's file dialog. */
export function createBrowserPicker({store}) {
  const createPickedVideo = (file) => ({
    fileName: file.name,
    extension: 'mp4',
    moveTo: async (name) => store.set(name, new Uint8Array(await file.arrayBuffer())),
  });
  return {
    pickVideos: ({maxCount}) =>
      new Promise((resolve) => {
        const attributes = {type: 'file', accept: 'video/*', multiple: maxCount > 1};
        const input = Object.assign(document.createElement('input'), attributes);
        input.addEventListener('change', () => resolve([...input.files].map(createPickedVideo)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }),
  };
}

function waitForEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, {once: true});
    video.addEventListener('error', () => reject(new Error(`video error code ${video.error.code}`)), {once: true});
  });
}

/** Inspects videos with a video element. It declines to compress, so the original is uploaded. */
export function createBrowserCompressor({store}) {
  async function withVideo(name, callback) {
    const video = document.createElement('video');
    video.src = URL.createObjectURL(new Blob([await store.get(name)]));
    try {
      await waitForEvent(video, 'loadeddata');
      return await callback(video);
    } finally {
      URL.revokeObjectURL(video.src);
    }
  }

  return {
    compress: async ({onProgress}) => onProgress?.(1),
    probe: (name) => withVideo(name, (video) => ({durationSec: video.duration})),
    createThumbnail: ({sourceName, targetName}) =>
      withVideo(sourceName, async (video) => {
        video.currentTime = THUMBNAIL_TIME_SEC;
        await waitForEvent(video, 'seeked');
        const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
        canvas.getContext('2d').drawImage(video, 0, 0);
        const image = await canvas.convertToBlob({type: 'image/jpeg'});
        await store.set(targetName, new Uint8Array(await image.arrayBuffer()));
      }),
  };
}
