import QRCode from 'qrcode';
import {createQrPath} from '../createQrPath';

test('draws exactly the dark modules, inside a quiet zone of 4', () => {
  const url = 'https://example.com/s/V1StGXR8Z5jdHi6BmyT01';
  const {modules} = QRCode.create(url);

  const {path, size} = createQrPath(url);

  const squares = [...path.matchAll(/M(\d+) (\d+)/g)];
  expect(size).toBe(modules.size + 8);
  expect(squares).toHaveLength(modules.data.filter(Boolean).length);
  expect(squares.every(([, x, y]) => modules.get(y - 4, x - 4))).toBe(true);
});
