import {createOrientation} from '../orientation';

test('returns to portrait only when the last screen that allowed rotation has left', async () => {
  const locks = [];
  const library = {
    OrientationLock: {DEFAULT: 'sensor', PORTRAIT_UP: 'portrait'},
    lockAsync: async (lock) => locks.push(lock),
  };
  const orientation = createOrientation({library});

  await orientation.allowRotation('first');
  await orientation.allowRotation('second');
  await orientation.disallowRotation('first');
  await orientation.disallowRotation('second');

  expect(locks).toEqual(['sensor', 'sensor', 'sensor', 'portrait']);
});
