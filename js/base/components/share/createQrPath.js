import QRCode from 'qrcode';

// The light margin that scanners require, in modules.
const QUIET_ZONE_SIZE = 4;

/** Returns the SVG path of the dark modules of `text`'s QR code, in a square of `size` units. */
export function createQrPath(text) {
  const {modules} = QRCode.create(text);
  const path = Array.from(modules.data, (isDark, index) => {
    const x = (index % modules.size) + QUIET_ZONE_SIZE;
    const y = Math.floor(index / modules.size) + QUIET_ZONE_SIZE;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  }).join('');
  return {path, size: modules.size + 2 * QUIET_ZONE_SIZE};
}
