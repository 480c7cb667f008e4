import fc from 'fast-check';
import {createPayloads, createReassembler} from '../chunks';
import {wrapMessage} from '../envelopes';
import {encodeFrame} from '../frames';
import {createMessageDecoder} from '../messageDecoder';

const PROPERTY_OPTIONS = {seed: 4860, numRuns: 200};
const PHONE_OPTIONS = {
  wrap: (text, index) => wrapMessage(text, index === 0),
  chunkId: '8_1700000000000',
  messageId: 8,
  maxFrameBytes: 253,
};
const START_MESSAGE =
  '{"type":"start_video_recording","requestId":"0b0e5c1e-7a3f-4d52-9c1b-2f6f0a9d4e77","save":true,"sound":true,' +
  '"maxRecordingTimeMinutes":20,"settings":{"width":1280,"height":720,"fps":30},"mId":8}';

const messages = fc
  .array(fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom('\\\\\\\\', '""""', '\n\n')), {size: 'medium'})
  .map((parts) => ({type: 'note', text: parts.join('')}));

const createChunk = (id, index, slice) => ({t: 'ck', id, c: index, n: 2, d: slice});

afterEach(() => jest.useRealTimers());

test('worked example: splits the start command into the expected chunks', () => {
  const payloads = createPayloads(START_MESSAGE, PHONE_OPTIONS);

  expect(payloads.map((payload) => JSON.parse(payload).C)).toEqual([
    String.raw`{"t":"ck","id":"8_1700000000000","c":0,"n":3,"d":"{\"type\":\"start_video_recording\",\"requestId\":\"0b0e5c1e-7a3f-4d52-9c1b-2f6f0a9d4e7"}`,
    String.raw`{"t":"ck","id":"8_1700000000000","c":1,"n":3,"d":"7\",\"save\":true,\"sound\":true,\"maxRecordingTimeMinutes\":20,\"settings\":{\"width\":128"}`,
    String.raw`{"t":"ck","id":"8_1700000000000","c":2,"n":3,"d":"0,\"height\":720,\"fps\":30},\"mId\":8}","mId":8}`,
  ]);
  expect(payloads.map((payload) => payload.length)).toEqual([183, 189, 137]);
});

test('keeps every frame of any message within the limit', () => {
  fc.assert(
    fc.property(messages, (message) => {
      const frames = createPayloads(JSON.stringify(message), PHONE_OPTIONS).map((text) => encodeFrame(text, 'big'));
      expect(Math.max(...frames.map((frame) => frame.length))).toBeLessThanOrEqual(253);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reassembles any message once from chunks in any order', () => {
  const shuffledPayloads = messages.chain((message) => {
    const payloads = createPayloads(JSON.stringify(message), PHONE_OPTIONS);
    return fc.tuple(fc.constant(message), fc.shuffledSubarray(payloads, {minLength: payloads.length}));
  });
  fc.assert(
    fc.property(shuffledPayloads, ([message, payloads]) => {
      const decoded = payloads.map(createMessageDecoder().decodePayload).filter(Boolean);
      expect(decoded.map((result) => result.message)).toEqual([message]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns text or null for chunks with arbitrary fields', () => {
  const field = fc.oneof(fc.integer({min: -1, max: 3}), fc.string(), fc.jsonValue());
  const {addChunk} = createReassembler();
  fc.assert(
    fc.property(fc.record({id: field, c: field, n: field, d: field}), (chunk) => {
      const text = addChunk(chunk);
      expect(text === null || typeof text === 'string').toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('accepts the long field names', () => {
  const chunk = {type: 'chunked_msg', chunkId: 'a', chunk: 0, total: 1, data: 'text'};

  expect(createReassembler().addChunk(chunk)).toBe('text');
});

test('does not count a repeated chunk twice', () => {
  const {addChunk} = createReassembler();
  addChunk(createChunk('a', 0, 'first'));

  expect(addChunk(createChunk('a', 0, 'first'))).toBeNull();
});

test('drops an incomplete message after 30 seconds', () => {
  jest.useFakeTimers();
  const {addChunk} = createReassembler();
  addChunk(createChunk('a', 0, 'first'));

  jest.advanceTimersByTime(30_001);

  expect(addChunk(createChunk('a', 1, 'second'))).toBeNull();
});

test('drops the oldest of 11 incomplete messages', () => {
  const {addChunk} = createReassembler();
  for (let id = 0; id < 11; id += 1) {
    addChunk(createChunk(id, 0, 'first'));
  }

  expect(addChunk(createChunk(1, 1, 'second'))).toBe('firstsecond');
  expect(addChunk(createChunk(0, 1, 'second'))).toBeNull();
});
