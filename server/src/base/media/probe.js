import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import {AnalysisError} from '../AnalysisError.js';
import {getInputArguments, runFfprobe} from './ffmpeg.js';
import {
  AUDIO_CODECS,
  MAX_DURATION_SEC,
  MAX_DURATION_TOLERANCE_SEC,
  MIN_DURATION_SEC,
  MIN_DURATION_TOLERANCE_SEC,
  VIDEO_CODECS,
} from './formats.js';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const READ_LIMIT_SEC = MAX_DURATION_SEC + 10;
const REPORT_ENTRIES = [
  'format=start_time',
  'stream=index,codec_type,codec_name,pix_fmt,width,height,sample_aspect_ratio,color_transfer',
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
  'packet=stream_index,pts_time,duration_time,flags,data_hash',
].join(':');

/**
 * @typedef {object} Media
 * @property {string} path
 * @property {number} durationSec Measured from the packets, because headers can be missing or wrong.
 * @property {string} fingerprint Hash of the encoded packets: equal for a copy with other metadata.
 * @property {{index: number, codec: string, pixelFormat: string, width: number, height: number, isHdr: boolean,
 *   frameRate: number, maxKeyframeGapSec: number}} video `width` and `height` are as displayed, after rotation.
 * @property {{index: number, codec: string} | null} audio
 */

/** Returns the first stream of `type` that has a supported codec, or undefined if there is none of that type. */
function selectStream(streams, type, supportedCodecs) {
  const candidates = streams.filter((stream) => stream.codec_type === type && !stream.disposition?.attached_pic);
  const stream = candidates.find((candidate) => supportedCodecs.includes(candidate.codec_name));
  if (!stream && candidates.length > 0) {
    throw new AnalysisError('video_unsupported', `${type} codec ${candidates[0].codec_name} is not supported`);
  }
  return stream;
}

function getDisplaySize(stream) {
  const [numerator, denominator] = (stream.sample_aspect_ratio ?? '1:1').split(':').map(Number);
  const width = Math.round(stream.width * (numerator / denominator || 1));
  const rotation = stream.side_data_list?.find((sideData) => 'rotation' in sideData)?.rotation ?? 0;
  return Math.abs(rotation) % 180 === 90 ? {width: stream.height, height: width} : {width, height: stream.height};
}

/** Returns the packets of `stream` that are played, with times relative to the start of the file. */
function getPackets(report, stream) {
  const startSec = Number(report.format?.start_time ?? 0);
  return (report.packets ?? [])
    .filter((packet) => packet.stream_index === stream?.index && packet.pts_time && !packet.flags.includes('D'))
    .map((packet) => ({
      timeSec: packet.pts_time - startSec,
      durationSec: Number(packet.duration_time ?? 0),
      isKeyframe: packet.flags.includes('K'),
      hash: packet.data_hash,
    }));
}

function getEndSec(packets) {
  return packets.reduce((endSec, packet) => Math.max(endSec, packet.timeSec + packet.durationSec), 0);
}

function getMaxKeyframeGapSec(packets) {
  const keyframeSecs = packets.filter((packet) => packet.isKeyframe).map((packet) => packet.timeSec);
  const boundarySecs = [0, ...keyframeSecs, getEndSec(packets)];
  return boundarySecs.slice(1).reduce((gapSec, timeSec, index) => Math.max(gapSec, timeSec - boundarySecs[index]), 0);
}

function assertDecodable(videoStream, videoPackets) {
  if (!videoStream || videoPackets.length === 0) {
    throw new AnalysisError('not_a_video', 'the file has no video frames');
  }
  if (!videoStream.width || !videoStream.height || !videoStream.pix_fmt) {
    throw new AnalysisError('not_a_video', `video stream ${videoStream.index} cannot be decoded`);
  }
}

/** @returns {Promise<Media>} */
export async function probeMedia(inputPath, {signal} = {}) {
  // A missing file is the host's failure; ffprobe would report it like a damaged upload.
  await fs.access(inputPath);
  const report = await runFfprobe(
    [
      ...['-show_entries', REPORT_ENTRIES, '-show_data_hash', 'adler32', '-read_intervals', `%+${READ_LIMIT_SEC}`],
      ...getInputArguments(inputPath),
    ],
    {signal},
  );
  const videoStream = selectStream(report.streams, 'video', VIDEO_CODECS);
  const videoPackets = getPackets(report, videoStream);
  assertDecodable(videoStream, videoPackets);
  const audioStream = selectStream(report.streams, 'audio', AUDIO_CODECS);
  const audioPackets = getPackets(report, audioStream);
  const packets = [...videoPackets, ...audioPackets];
  return {
    path: inputPath,
    durationSec: Number(getEndSec(packets).toFixed(3)),
    fingerprint: createHash('sha256')
      .update(packets.map((packet) => packet.hash).join())
      .digest('hex'),
    video: {
      index: videoStream.index,
      codec: videoStream.codec_name,
      pixelFormat: videoStream.pix_fmt,
      ...getDisplaySize(videoStream),
      isHdr: HDR_TRANSFERS.includes(videoStream.color_transfer),
      frameRate: videoPackets.length / getEndSec(videoPackets),
      maxKeyframeGapSec: getMaxKeyframeGapSec(videoPackets),
    },
    audio: audioPackets.length > 0 ? {index: audioStream.index, codec: audioStream.codec_name} : null,
  };
}

export function assertDurationAllowed({durationSec}) {
  if (durationSec < MIN_DURATION_SEC - MIN_DURATION_TOLERANCE_SEC) {
    throw new AnalysisError('video_too_short', `durationSec ${durationSec} is below ${MIN_DURATION_SEC}`);
  }
  if (durationSec > MAX_DURATION_SEC + MAX_DURATION_TOLERANCE_SEC) {
    throw new AnalysisError('video_too_long', `durationSec is at least ${durationSec}, above ${MAX_DURATION_SEC}`);
  }
}
