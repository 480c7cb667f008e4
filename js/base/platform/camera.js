import {useEffect, useEffectEvent, useState} from 'react';

const BIT_RATE = 2500000;
// vision-camera's pauseRecording rejects on earlier versions.
const MIN_IOS_VERSION_WITH_PAUSE = 18;

/**
 * @typedef {object} CameraRecording
 * @property {Promise<'stopped' | 'limit' | 'interrupted'>} finished Resolves when the file is closed; never rejects.
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume
 * @property {() => Promise<void>} stop
 *
 * @typedef {object} CameraController
 * @property {boolean} hasTorch
 * @property {boolean} canPause
 * @property {(options: {name: string, maxDurationSec: number}) => Promise<CameraRecording>} startRecording
 */

/** @returns {Promise<CameraRecording>} */
export async function startRecording({videoOutput, filePath, maxDurationSec}) {
  const recorder = await videoOutput.createRecorder({filePath, maxDuration: maxDurationSec});
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  await recorder.startRecording(
    (_path, reason) => finish(reason === 'stopped' ? 'stopped' : 'limit'),
    // iOS reports a phone call or a full disk as an error, although the file is usually playable.
    () => finish('interrupted'),
  );
  return {
    finished,
    pause: () => recorder.pauseRecording(),
    resume: () => recorder.resumeRecording(),
    // Android rejects when the recording has already ended, which `finished` reports.
    stop: () => recorder.stopRecording().catch(() => {}),
  };
}

/**
 * The back camera on react-native-vision-camera, whose module is `library`. `Preview` calls `onReady` with a
 * CameraController whenever the capture session starts.
 */
export function createCamera({library, fileSystem, os, osVersion}) {
  const {Camera, CommonResolutions, useCameraDevice, useVideoOutput} = library;
  // iOS records QuickTime fragments whatever the name, and finds no audio in them when it ends in .mp4.
  const fileExtension = os === 'ios' ? 'mov' : 'mp4';
  const canPause = os !== 'ios' || parseInt(osVersion, 10) >= MIN_IOS_VERSION_WITH_PAUSE;

  function Preview({isActive, isTorchOn, onReady, onError, style}) {
    const device = useCameraDevice('back');
    const videoOutput = useVideoOutput({
      targetResolution: CommonResolutions.HD_16_9,
      targetBitRate: BIT_RATE,
      enableAudio: true,
      fileType: fileExtension,
    });
    const [isRunning, setIsRunning] = useState(false);

    const reportReady = useEffectEvent(() =>
      onReady({
        hasTorch: device.hasTorch,
        canPause,
        startRecording: async ({name, maxDurationSec}) =>
          startRecording({videoOutput, filePath: await fileSystem.preparePath(name), maxDurationSec}),
      }),
    );
    useEffect(() => {
      if (isRunning) {
        reportReady();
      }
    }, [isRunning]);

    if (!device) {
      return null;
    }
    const torchMode = isTorchOn ? 'on' : 'off';
    return (
      <Camera
        style={style}
        device={device}
        outputs={[videoOutput]}
        isActive={isActive}
        resizeMode="contain"
        torchMode={isRunning && device.hasTorch ? torchMode : undefined}
        enableNativeZoomGesture
        enableNativeTapToFocusGesture
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
      />
    );
  }

  return {Preview, fileExtension};
}
