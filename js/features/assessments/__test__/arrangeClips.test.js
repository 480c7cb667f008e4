import {arrangeClips} from '../result/arrangeClips';

const WIDE = 2;
const TALL = 0.5;

test('stacks wide videos in an upright box', () => {
  expect(arrangeClips([WIDE, WIDE], 360, 400)).toEqual({flexDirection: 'column', height: 360});
});

test('puts tall videos side by side', () => {
  expect(arrangeClips([TALL, TALL], 360, 400)).toEqual({flexDirection: 'row', height: 360});
});

test('puts wide videos side by side in a wide box', () => {
  expect(arrangeClips([WIDE, WIDE], 800, 250)).toEqual({flexDirection: 'row', height: 200});
});

test('keeps within the maximum height', () => {
  expect(arrangeClips([TALL, WIDE], 800, 250).height).toBe(250);
});
