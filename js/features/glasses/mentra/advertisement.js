const FIRST_GENERATION_NAME = /^(mentra_live_|XyBLE_|XyBT_|Xy_A$)/i;
const SECOND_GENERATION_NAME = /^MentraLive2_/i;
const COMPANY_ID = 0xb822;
const PAIRING_MARKER = 0x4d50;
const MIN_PAIRING_DATA_BYTES = 14;
const OFFSETS = {pairingMode: 7, protocolVersion: 8, flags: 9, pairingCode: 10, marker: 12, model: 15};
const SECURE_PAIRING_FLAG = 0x01;
const MODEL_PRESENT_FLAG = 0x08;
const FIRST_GENERATION_MODEL = 1;

/**
 * @param {{id: string, name: ?string, manufacturerData: ?Uint8Array}} advertisement
 * @returns {import('./createMentraGlasses').Device | null} Null for a device that is not Mentra glasses.
 */
export function parseAdvertisement({id, name, manufacturerData}) {
  const pairing = manufacturerData && parsePairingData(manufacturerData);
  const hasSupportedName = FIRST_GENERATION_NAME.test(name ?? '');
  if (!pairing?.model && !hasSupportedName && !SECOND_GENERATION_NAME.test(name ?? '')) {
    return null;
  }
  const isSecure = pairing?.isSecure ?? false;
  return {
    id,
    name: name?.replace(/_/g, ' ') ?? 'Mentra Live',
    isSupported: pairing?.model ? pairing.model === FIRST_GENERATION_MODEL : hasSupportedName,
    isSecure,
    isPairable: !isSecure || pairing.isInPairingMode,
    pairingCode: isSecure ? pairing.code : null,
  };
}

function parsePairingData(bytes) {
  if (bytes.length < MIN_PAIRING_DATA_BYTES) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const protocolVersion = bytes[OFFSETS.protocolVersion];
  const isValid =
    view.getUint16(0, true) === COMPANY_ID &&
    view.getUint16(OFFSETS.marker) === PAIRING_MARKER &&
    protocolVersion >= 2 &&
    protocolVersion <= 15;
  if (!isValid) {
    return null;
  }
  const flags = bytes[OFFSETS.flags];
  return {
    isInPairingMode: bytes[OFFSETS.pairingMode] === 1,
    isSecure: (flags & SECURE_PAIRING_FLAG) !== 0,
    code: view.getUint16(OFFSETS.pairingCode, true).toString(16).toUpperCase().padStart(4, '0'),
    model: flags & MODEL_PRESENT_FLAG ? bytes[OFFSETS.model] : null,
  };
}
