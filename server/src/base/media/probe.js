import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import {AnalysisError} from '../AnalysisError.js';
import {TRUNCATED_MP4_PATTERN} from './errors.js';
import {getInputArguments, runFfprobe} from './ffmpeg.js';
import {
  AUDIO_CODECS,
  DECODER_NAMES,
  MAX_DURATION_SEC,
  MAX_DURATION_TOLERANCE_SEC,
  MIN_DURATION_SEC,
  MIN_DURATION_TOLERANCE_SEC,
  VIDEO_CODECS,
} from './formats.js';
import {detectTruncation} from './truncation.js';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const READ_LIMIT_SEC = MAX_DURATION_SEC + 10;
const MAX_AUDIO_TRACK_COUNT = 8;
/** An AAC encoder starts with up to this many packets of padding, which the edit list hides. */
const MAX_PRIMING_PACKET_COUNT = 3;
const REPORT_ENTRIES = [
  'format=format_name,start_time,duration',
  'stream=index,codec_type,codec_name,pix_fmt,width,height,sample_aspect_ratio,color_transfer,field_order,' +
    'channels,nb_frames,time_base',
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
  'packet=stream_index,pts_time,dts_time,duration_time,flags,data_hash',
].join(':');

/**
 * @typedef {object} VideoTrack
 * @property {number} index
 * @property {string} codec
 * @property {string} pixelFormat
 * @property {number} width As displayed, after rotation. So is `height`.
 * @property {number} height
 * @property {boolean} isHdr
 * @property {boolean} isInterlaced
 * @property {boolean} isTrimmed It holds packets that an edit list hides.
 * @property {number} peakFrameRate The most frames in one second.
 * @property {number} maxKeyframeGapSec
 *
 * @typedef {{index: number, codec: string, channelCount: number, isTrimmed: boolean}} AudioTrack
 *
 * @typedef {object} Media
 * @property {string} path
 * @property {string} container An element of `CONTAINERS`.
 * @property {number} durationSec Measured from the packets, because headers can be missing or wrong.
 * @property {boolean} isTruncated The file ends before the end that its header or index states.
 * @property {string} fingerprint Hash of the encoded packets: equal for a copy with other metadata.
 * @property {VideoTrack} video
 * @property {AudioTrack[]} audioTracks
 */

async function readReport(inputPath, {signal}) {
  const probeArguments = [
    ...['-show_entries', REPORT_ENTRIES, '-show_data_hash', 'adler32', '-read_intervals', `%+${READ_LIMIT_SEC}`],
    ...getInputArguments(inputPath),
  ];
  try {
    return await runFfprobe(probeArguments, {signal});
  } catch (error) {
    const refusedDecoders = error.log?.match(/(?<=Codec \()\w+(?=\) not on whitelist)/g);
    if (!refusedDecoders) {
      throw error;
    }
    // ffprobe exits unless it can open a decoder for every track, even a subtitle. With a stream specifier (the colon),
    // the option allows only that: the demuxer keeps the first whitelist, so these decoders get no packet.
    const decoderNames = [...DECODER_NAMES, ...refusedDecoders];
    return runFfprobe([...probeArguments, '-codec_whitelist:', decoderNames.join(',')], {signal});
  }
}

function getEndSec(packets) {
  return packets.reduce((endSec, packet) => Math.max(endSec, packet.timeSec + packet.durationSec), 0);
}

/** Adds the packets of `stream` that are played, with times relative to the start of the file, and counts the rest. */
function attachPackets(report, stream) {
  const startSec = Number(report.format?.start_time ?? 0);
  const allPackets = (report.packets ?? []).filter((packet) => packet.stream_index === stream.index);
  const playedPackets = allPackets.filter((packet) => !packet.flags.includes('D'));
  const packets = playedPackets
    .map((packet) => ({
      timeSec: (packet.pts_time ?? packet.dts_time) - startSec,
      durationSec: Number(packet.duration_time ?? 0),
      isKeyframe: packet.flags.includes('K'),
      hash: packet.data_hash,
    }))
    .filter((packet) => !Number.isNaN(packet.timeSec));
  return {...stream, packets, hiddenPacketCount: allPackets.length - playedPackets.length};
}

/** Returns the streams of `type` that have packets and a supported codec. Throws if only unsupported ones exist. */
function selectStreams(report, type, supportedCodecs) {
  const streams = (report.streams ?? []).filter((stream) => stream.codec_type === type);
  const candidates = streams.filter((stream) => !stream.disposition?.attached_pic);
  const supportedStreams = candidates.filter((stream) => supportedCodecs.includes(stream.codec_name));
  if (supportedStreams.length === 0 && candidates.length > 0) {
    throw new AnalysisError('video_unsupported', `${type} codec ${candidates[0].codec_name} is not supported`);
  }
  return supportedStreams.map((stream) => attachPackets(report, stream)).filter(({packets}) => packets.length > 0);
}

/** A track with under half the frames of another is a cover, a still or a chapter image. */
function selectVideoStream(report) {
  const streams = selectStreams(report, 'video', VIDEO_CODECS);
  const maxFrameCount = Math.max(...streams.map(({packets}) => packets.length));
  const stream = streams.find(({packets}) => packets.length > maxFrameCount / 2);
  if (!stream?.width || !stream.height || !stream.pix_fmt) {
    const code = TRUNCATED_MP4_PATTERN.test(report.log) ? 'video_truncated' : 'not_a_video';
    throw new AnalysisError(code, 'the file has no video stream that can be decoded');
  }
  return stream;
}

function getDisplaySize(stream) {
  const [numerator, denominator] = (stream.sample_aspect_ratio ?? '1:1').split(':').map(Number);
  const width = Math.round(stream.width * (numerator / denominator || 1));
  const rotation = stream.side_data_list?.find((sideData) => 'rotation' in sideData)?.rotation ?? 0;
  return Math.abs(rotation) % 180 === 90 ? {width: stream.height, height: width} : {width, height: stream.height};
}

function getMaxKeyframeGapSec(packets, durationSec) {
  const keyframeSecs = packets.filter((packet) => packet.isKeyframe).map((packet) => packet.timeSec);
  const boundarySecs = [0, ...keyframeSecs, durationSec];
  return boundarySecs.slice(1).reduce((gapSec, timeSec, index) => Math.max(gapSec, timeSec - boundarySecs[index]), 0);
}

function getPeakFrameRate(packets) {
  const countsBySecond = new Map();
  for (const {timeSec} of packets) {
    countsBySecond.set(Math.floor(timeSec), (countsBySecond.get(Math.floor(timeSec)) ?? 0) + 1);
  }
  return Math.max(...countsBySecond.values());
}

/** @returns {Promise<Media>} */
export async function probeMedia(inputPath, {signal} = {}) {
  // A missing file is the host's failure; ffprobe would report it like a damaged upload.
  await fs.access(inputPath);
  const report = await readReport(inputPath, {signal});
  const [container] = report.format.format_name.split(',');
  const videoStream = selectVideoStream(report);
  const audioStreams = selectStreams(report, 'audio', AUDIO_CODECS).slice(0, MAX_AUDIO_TRACK_COUNT);
  const streams = [videoStream, ...audioStreams];
  const durationSec = Number(Math.max(...streams.map(({packets}) => getEndSec(packets))).toFixed(3));
  const videoEndSec = getEndSec(videoStream.packets);
  const packetHashes = streams.slice(0, 2).flatMap(({packets}) => packets.map((packet) => packet.hash));
  return {
    path: inputPath,
    container,
    durationSec,
    isTruncated: await detectTruncation(inputPath, {container, report, videoStream, videoEndSec}),
    fingerprint: createHash('sha256').update(packetHashes.join()).digest('hex'),
    video: {
      index: videoStream.index,
      codec: videoStream.codec_name,
      pixelFormat: videoStream.pix_fmt,
      ...getDisplaySize(videoStream),
      isHdr: HDR_TRANSFERS.includes(videoStream.color_transfer),
      // ffprobe reports no field order for DV, which camcorders interlace.
      isInterlaced: INTERLACED_FIELD_ORDERS.includes(videoStream.field_order) || videoStream.codec_name === 'dvvideo',
      isTrimmed: videoStream.hiddenPacketCount > 0,
      peakFrameRate: getPeakFrameRate(videoStream.packets),
      maxKeyframeGapSec: getMaxKeyframeGapSec(videoStream.packets, durationSec),
    },
    audioTracks: audioStreams.map((stream) => ({
      index: stream.index,
      codec: stream.codec_name,
      channelCount: stream.channels,
      isTrimmed: stream.hiddenPacketCount > MAX_PRIMING_PACKET_COUNT,
    })),
  };
}

/** Throws unless an upload is whole and its duration is within the limits. */
export function assertAcceptable({durationSec, isTruncated}) {
  if (durationSec > MAX_DURATION_SEC + MAX_DURATION_TOLERANCE_SEC) {
    throw new AnalysisError('video_too_long', `durationSec is at least ${durationSec}, above ${MAX_DURATION_SEC}`);
  }
  if (isTruncated) {
    throw new AnalysisError('video_truncated', `the file ends at ${durationSec} s, before the end that it states`);
  }
  if (durationSec < MIN_DURATION_SEC - MIN_DURATION_TOLERANCE_SEC) {
    throw new AnalysisError('video_too_short', `durationSec ${durationSec} is below ${MIN_DURATION_SEC}`);
  }
}
