// The simulator shares this client's codecs, so these tests use bytes that neither produced. firmwareFrames.json is the
// output of BesWireFormat and MessageChunker in Mentra-Community/MentraOS at commit 65bc973c, for messages with the
// fields that its handlers write. Each entry lists its notifications in hexadecimal.
import {createChannel} from '../channel';
import {createCommands} from '../commands';
import {translateMessage} from '../events';
import FRAMES from './firmwareFrames.json';

const openChannels = [];

function setUpChannel() {
  const writtenFrames = [];
  const events = [];
  const channel = createChannel(async (bytes) => writtenFrames.push(Buffer.from(bytes).toString('hex')));
  channel.subscribe((message) => events.push(translateMessage(message)));
  const receiveFrames = (frames) =>
    frames.forEach((hex) => channel.receiveBytes(Uint8Array.from(Buffer.from(hex, 'hex'))));
  openChannels.push(channel);
  return {channel, commands: createCommands(channel), writtenFrames, events, receiveFrames};
}

afterEach(() => openChannels.splice(0).forEach((channel) => channel.close()));

test.each([
  ['stoppedBigEndian', ['recordingStopped', {recordingId: 'r1'}]],
  ['stoppedLittleEndian', ['recordingStopped', {recordingId: 'r1'}]],
  ['buttonPress', ['buttonPressed']],
  ['battery', ['statusChanged', {batteryPercent: 14}]],
])('reads %s', (name, expectedEvent) => {
  const {receiveFrames, events} = setUpChannel();

  receiveFrames(FRAMES[name]);

  expect(events).toEqual([expectedEvent]);
});

test('reads the status of a running recording from its chunks', async () => {
  const {commands, receiveFrames} = setUpChannel();
  const status = commands.fetchRecordingStatus();

  receiveFrames(FRAMES.runningStatus);

  expect(await status).toEqual({isRecording: true, elapsedMs: 15000});
});

test('reads hotspot credentials with escaped and multi-byte characters from their chunks', async () => {
  const {commands, receiveFrames} = setUpChannel();
  const hotspot = commands.startHotspot();

  receiveFrames(FRAMES.hotspot);

  expect(await hotspot).toEqual({ssid: 'Mentra_Live_03BE café 眼镜', password: 'a/b"c\\d#12', address: '192.168.43.1'});
});

test.each([
  ['stoppedBigEndian', 'probeBE'],
  ['stoppedLittleEndian', 'probeLE'],
])('after %s, writes the readiness probe as the firmware frames it', async (receivedName, expectedName) => {
  const {channel, receiveFrames, writtenFrames} = setUpChannel();
  receiveFrames(FRAMES[receivedName]);

  await channel.sendControllerCommand('cs_hrt');

  expect(writtenFrames).toEqual(FRAMES[expectedName]);
});
