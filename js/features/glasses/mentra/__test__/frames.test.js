import {fromByteArray, toByteArray} from 'base64-js';
import fc from 'fast-check';
import {unwrapPayload, wrapMessage} from '../envelopes';
import {decodeFrame, encodeFrame} from '../frames';
import {createMessageDecoder} from '../messageDecoder';

const PROPERTY_OPTIONS = {seed: 4860, numRuns: 500};
const toBytes = (text) => Uint8Array.from(Buffer.from(text));

describe.each([
  {
    name: 'readiness probe',
    payload: '{"C":"cs_hrt","B":""}',
    byteOrder: 'big',
    base64: 'IyMwABV7IkMiOiJjc19ocnQiLCJCIjoiIn0kJA==',
  },
  {
    name: 'ping',
    payload: wrapMessage('{"type":"ping"}', false),
    byteOrder: 'big',
    base64: 'IyMwABt7IkMiOiJ7XCJ0eXBlXCI6XCJwaW5nXCJ9In0kJA==',
  },
  {
    name: 'little-endian pong',
    payload: '{"C":"{\\"type\\":\\"pong\\"}","V":1,"B":{}}',
    byteOrder: 'little',
    base64: 'IyMwKAB7IkMiOiJ7XCJ0eXBlXCI6XCJwb25nXCJ9IiwiViI6MSwiQiI6e319JCQ=',
  },
  {
    name: 'stop with the wake flag',
    payload: wrapMessage('{"type":"stop_video_recording","mId":7}', true),
    byteOrder: 'big',
    base64: 'IyMwADt7IkMiOiJ7XCJ0eXBlXCI6XCJzdG9wX3ZpZGVvX3JlY29yZGluZ1wiLFwibUlkXCI6N30iLCJXIjoxfSQk',
  },
])('worked example: $name', ({payload, byteOrder, base64}) => {
  test('encodes to the expected bytes', () => {
    expect(fromByteArray(encodeFrame(payload, byteOrder))).toBe(base64);
  });

  test('decodes to its payload and byte order', () => {
    expect(decodeFrame(toByteArray(base64))).toEqual({payload, byteOrder});
  });
});

test('decodes any encoded payload in either byte order', () => {
  const payloads = fc.string({unit: 'binary', minLength: 1, maxLength: 60});
  fc.assert(
    fc.property(payloads, fc.constantFrom('big', 'little'), (payload, byteOrder) => {
      expect(decodeFrame(encodeFrame(payload, byteOrder))).toEqual({payload, byteOrder});
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns null for every truncation of a frame', () => {
  const frame = encodeFrame('{"C":"cs_hrt","B":""}', 'big');

  const results = Array.from(frame, (_byte, length) => decodeFrame(frame.subarray(0, length)));

  expect(new Set(results)).toEqual(new Set([null]));
});

test('does not throw on arbitrary bytes, with or without a valid frame around them', () => {
  const arbitraryBytes = fc.uint8Array({maxLength: 250});
  const framedBytes = arbitraryBytes.map((bytes) => Uint8Array.of(0x23, 0x23, 0x30, 0, bytes.length, ...bytes, 36, 36));
  const decoder = createMessageDecoder();
  fc.assert(
    fc.property(fc.oneof(arbitraryBytes, framedBytes, fc.json().map(toBytes)), (bytes) => {
      const frame = decodeFrame(bytes);
      const decoded = frame && decoder.decodePayload(frame.payload);
      expect(decoded === null || typeof decoded.message === 'object').toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores a file packet', () => {
  const frame = encodeFrame('{}', 'big');
  frame[2] = 0x31;

  expect(decodeFrame(frame)).toBeNull();
});

test('accepts an unframed JSON object', () => {
  expect(decodeFrame(toBytes('{"type":"pong"}'))).toEqual({payload: '{"type":"pong"}', byteOrder: null});
});

test('rejects a payload above 512 bytes', () => {
  expect(() => encodeFrame('x'.repeat(513), 'big')).toThrow('payload length 513');
});

test.each([
  ['an object', '{"C":"sr_hrt","B":{"pt":85}}'],
  ['a JSON string', '{"C":"sr_hrt","B":"{\\"pt\\":85}"}'],
])('unwraps a controller reply whose body is %s', (_name, payload) => {
  expect(unwrapPayload(payload).message).toEqual({type: 'sr_hrt', body: {pt: 85}});
});
