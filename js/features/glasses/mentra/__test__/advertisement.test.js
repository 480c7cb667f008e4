import {toByteArray} from 'base64-js';
import fc from 'fast-check';
import {parseAdvertisement} from '../advertisement';

const PAIRING_MODE_DATA = toByteArray('IrgAAAAAAAEECRHlTVAHAQ==');
const parseWithData = (manufacturerData) => parseAdvertisement({id: 'a', name: 'Mentra_Live_E511', manufacturerData});

test('worked example: reads the pairing code of glasses in pairing mode', () => {
  expect(parseWithData(PAIRING_MODE_DATA)).toEqual({
    id: 'a',
    name: 'Mentra Live E511',
    isSupported: true,
    isSecure: true,
    isPairable: true,
    pairingCode: 'E511',
  });
});

test('reports secure glasses outside pairing mode as not pairable', () => {
  expect(parseWithData(PAIRING_MODE_DATA.with(7, 0)).isPairable).toBe(false);
});

test('prefers the model identifier to the name', () => {
  expect(parseWithData(PAIRING_MODE_DATA.with(15, 2)).isSupported).toBe(false);
});

test.each(['MENTRA_LIVE_BLE_E511', 'XyBLE_01', 'XyBT_01', 'Xy_A'])('uses legacy pairing for the name %s', (name) => {
  expect(parseAdvertisement({id: 'a', name})).toMatchObject({isSupported: true, isSecure: false, isPairable: true});
});

test('reports the second generation as unsupported', () => {
  expect(parseAdvertisement({id: 'a', name: 'MentraLive2_0001'}).isSupported).toBe(false);
});

test('ignores another device whatever its manufacturer data', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 31}), (manufacturerData) => {
      expect(parseAdvertisement({id: 'a', name: 'Headphones', manufacturerData})).toBeNull();
    }),
    {seed: 4860},
  );
});
