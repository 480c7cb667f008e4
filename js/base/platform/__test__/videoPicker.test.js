import {createVideoPicker} from '../videoPicker';

const createPicker = (result, fileSystem) =>
  createVideoPicker({launchImageLibraryAsync: async () => result, fileSystem});

test('a cancelled picker gives no videos', async () => {
  expect(await createPicker({canceled: true, assets: null}).pickVideos({maxCount: 1})).toEqual([]);
});

test('a video has its original name, and the extension and path of its copy', async () => {
  const moveFromPath = jest.fn();
  const assets = [{type: 'video', uri: 'file:///cache/ImagePicker/1.MOV', fileName: 'Drain the tank.MOV'}];

  const [video] = await createPicker({assets}, {moveFromPath}).pickVideos({maxCount: 1});
  await video.moveTo('recordings/1/original.mov');

  expect(video).toMatchObject({fileName: 'Drain the tank.MOV', extension: 'mov'});
  expect(moveFromPath).toHaveBeenCalledWith(assets[0].uri, 'recordings/1/original.mov');
});

test('a choice that the picker did not copy is refused, and its original is not moved', async () => {
  const moveFromPath = jest.fn();
  const assets = [{type: null, uri: 'file:///storage/emulated/0/Download/Drain the tank.mp4'}];

  const [video] = await createPicker({assets}, {moveFromPath}).pickVideos({maxCount: 1});

  await expect(video.moveTo('recordings/1/original.mp4')).rejects.toThrow('expected "video"');
  expect(moveFromPath).not.toHaveBeenCalled();
});
