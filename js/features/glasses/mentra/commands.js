import {GlassesError} from '../GlassesError';

const MAX_RECORDING_MINUTES = 20;
// The upload is compressed to 720p, so 1080p would only double the transfer time.
const VIDEO_SETTINGS = {width: 1280, height: 720, fps: 30};
const START_TIMEOUT_MS = 15_000;
// The reply follows an integrity check of the whole file.
const STOP_TIMEOUT_MS = 60_000;
const HOTSPOT_START_TIMEOUT_MS = 20_000;
const HOTSPOT_STOP_TIMEOUT_MS = 3_000;
const DEFAULT_HOTSPOT_ADDRESS = '192.168.43.1';

const ERROR_CODES_BY_START_STATUS = {
  battery_low: 'battery_low',
  storage_unavailable: 'storage_full',
  camera_busy: 'camera_busy',
  already_recording: 'camera_busy',
};

/** The requests of the glasses interface, as Mentra messages on `channel`. */
export function createCommands(channel) {
  async function configureSession() {
    await channel.sendMessage({type: 'set_system_time', timestamp_ms: Date.now()});
    // With gallery mode off, the camera button does nothing while a phone is connected.
    await channel.sendMessage({type: 'save_in_gallery_mode', active: true});
    await channel.sendMessage({type: 'button_max_recording_time', minutes: MAX_RECORDING_MINUTES});
    await channel.sendMessage({type: 'request_version'});
    await requestFileCount();
  }

  function requestFileCount() {
    return channel.sendMessage({type: 'query_gallery_status'});
  }

  /** Resolves with `{elapsedMs}` once the glasses are recording. */
  async function startRecording(recordingId) {
    try {
      await requestStart(recordingId);
      return {elapsedMs: 0};
    } catch (error) {
      // The glasses send `recording_started` once, so a missing reply does not mean that they are idle.
      const status = error.code === 'no_response' ? await fetchRecordingStatus() : null;
      if (!status?.isRecording) {
        throw error;
      }
      return status;
    }
  }

  async function requestStart(recordingId) {
    const {status, details} = await channel.sendRequest(
      {
        type: 'start_video_recording',
        requestId: recordingId,
        save: true,
        sound: true,
        maxRecordingTimeMinutes: MAX_RECORDING_MINUTES,
        settings: VIDEO_SETTINGS,
      },
      (reply) => isRecordingReply(reply) && (reply.requestId ?? recordingId) === recordingId,
      START_TIMEOUT_MS,
    );
    if (status !== 'recording_started') {
      const code = ERROR_CODES_BY_START_STATUS[status] ?? 'recording_failed';
      throw new GlassesError(code, `start_video_recording returned status ${status}: ${details}`);
    }
  }

  // Without a requestId the command also stops a recording that the button started.
  async function stopRecording() {
    const {status} = await channel.sendRequest({type: 'stop_video_recording'}, isRecordingReply, STOP_TIMEOUT_MS);
    if (status !== 'recording_stopped' && status !== 'not_recording') {
      throw new GlassesError('recording_failed', `stop_video_recording returned status ${status}`);
    }
  }

  async function fetchRecordingStatus() {
    const {data} = await channel.sendRequest(
      {type: 'get_video_recording_status'},
      (reply) => reply.type === 'video_recording_status' && reply.status === 'recording_status',
    );
    return {isRecording: data?.recording === true, elapsedMs: data?.duration_ms ?? 0};
  }

  async function startHotspot() {
    const reply = await channel.sendRequest(
      {type: 'set_hotspot_state', enabled: true},
      ({type, hotspot_enabled}) => type === 'hotspot_error' || (type === 'hotspot_status_update' && hotspot_enabled),
      HOTSPOT_START_TIMEOUT_MS,
    );
    if (reply.type === 'hotspot_error') {
      throw new GlassesError('hotspot_failed', `set_hotspot_state failed: ${reply.error_message}`);
    }
    return {
      ssid: reply.hotspot_ssid,
      password: reply.hotspot_password,
      address: reply.hotspot_gateway_ip || DEFAULT_HOTSPOT_ADDRESS,
    };
  }

  async function stopHotspot() {
    await channel.sendRequest(
      {type: 'set_hotspot_state', enabled: false},
      (reply) => reply.type === 'hotspot_status_update' && !reply.hotspot_enabled,
      HOTSPOT_STOP_TIMEOUT_MS,
    );
  }

  return {
    configureSession,
    requestFileCount,
    startRecording,
    stopRecording,
    fetchRecordingStatus,
    startHotspot,
    stopHotspot,
    unpair: () => channel.sendUnacknowledged({type: 'unpair'}, {shouldWake: true}),
  };
}

function isRecordingReply({type, status}) {
  return type === 'video_recording_status' && status !== 'recording_status';
}
