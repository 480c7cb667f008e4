import {createTitle, isCameraName} from '../fileTitles';

test.each([
  ['change-the-filter.MP4', 'Change the filter'],
  ['WI-104_Pre-start check.mov', 'WI-104 Pre-start check'],
  ['7.mp4', 'Video 7'],
  ['', 'Video'],
  [`${'é'.repeat(90)}.mp4`, `É${'é'.repeat(79)}`],
])('the title of "%s" is "%s"', (fileName, expected) => {
  expect(createTitle(fileName, 'Video')).toBe(expected);
});

test('a name that a camera gave is recognized', () => {
  const fileNames = ['IMG_0042.MOV', 'PXL_20270105_101500123.mp4', '1000000033.mp4', 'Video guide.mp4'];
  expect(fileNames.map(isCameraName)).toEqual([true, true, true, false]);
});
