import {createChannel} from '../channel';
import {unwrapPayload, wrapMessage} from '../envelopes';
import {decodeFrame, encodeFrame} from '../frames';

function createTestChannel() {
  const writtenFrames = [];
  const channel = createChannel(async (bytes) => {
    const frame = decodeFrame(bytes);
    writtenFrames.push({...frame, ...unwrapPayload(frame.payload)});
  });
  const receiveText = (text, byteOrder = 'big') => channel.receiveBytes(encodeFrame(wrapMessage(text), byteOrder));
  return {channel, writtenFrames, receiveText};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends an unacknowledged message four times with one identifier, then fails', async () => {
  const {channel, writtenFrames} = createTestChannel();

  const result = channel.sendMessage({type: 'request_version'}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(9_000);

  expect((await result).code).toBe('no_response');
  expect(writtenFrames).toHaveLength(4);
  expect(new Set(writtenFrames.map(({message}) => message.mId)).size).toBe(1);
});

test('stops repeating a message once it is acknowledged', async () => {
  const {channel, writtenFrames, receiveText} = createTestChannel();
  channel.sendMessage({type: 'request_version'});
  await jest.advanceTimersByTimeAsync(0);

  receiveText(JSON.stringify({type: 'msg_ack', mId: writtenFrames[0].message.mId}));
  await jest.advanceTimersByTimeAsync(9_000);

  expect(writtenFrames).toHaveLength(1);
});

test('echoes a 63-bit identifier without rounding it', async () => {
  const {writtenFrames, receiveText} = createTestChannel();

  receiveText('{"type":"wifi_status","mId":9223372036854775783}');
  await jest.advanceTimersByTimeAsync(0);

  expect(writtenFrames[0].text).toBe('{"type":"msg_ack","mId":9223372036854775783}');
});

test('does not acknowledge the identifier that a delivery failure quotes', async () => {
  const {channel, writtenFrames} = createTestChannel();

  channel.receiveBytes(encodeFrame('{"C":"sr_mdfail","B":{"type":"request_version","mId":7}}', 'big'));
  await jest.advanceTimersByTimeAsync(0);

  expect(writtenFrames).toEqual([]);
});

test.each([
  ['big', 'before any frame arrives', []],
  ['little', 'after a little-endian frame', [['{"type":"pong"}', 'little']]],
  ['big', 'after glasses_ready without wire_caps', [['{"type":"glasses_ready"}', 'little']]],
  ['little', 'after k900_le', [['{"type":"glasses_ready","wire_caps":{"k900_le":true}}'], ['{"type":"pong"}']]],
  ['little', 'after k900_le and other wire_caps', [['{"wire_caps":{"k900_le":true}}'], ['{"wire_caps":{}}']]],
])('sends %s-endian lengths %s', async (expectedByteOrder, _condition, receivedFrames) => {
  const {channel, writtenFrames, receiveText} = createTestChannel();
  receivedFrames.forEach((frame) => receiveText(...frame));

  await channel.sendUnacknowledged({type: 'ping'});

  expect(writtenFrames[0].byteOrder).toBe(expectedByteOrder);
});

test('rejects a pending request when the link closes', async () => {
  const {channel} = createTestChannel();
  const reply = channel.sendRequest({type: 'request_version'}, () => true);

  channel.close();

  await expect(reply).rejects.toMatchObject({code: 'not_connected'});
});
