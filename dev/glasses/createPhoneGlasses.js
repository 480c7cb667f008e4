import {fromByteArray, toByteArray} from 'base64-js';
import {Image, Platform} from 'react-native';
import blobUtil from 'react-native-blob-util';
import {createFileSystem} from '../../js/base/platform/fileSystem';
import {createSimulatedGlasses} from './createSimulatedGlasses';
import {createSamples} from './samples';

/** Simulated glasses for a debug build on a phone. They write to the phone's real files. */
export function createPhoneGlasses({files}) {
  const {getPath, preparePath} = createFileSystem({blobUtil, os: Platform.OS});
  const readBytes = async (name) => toByteArray(await blobUtil.fs.readFile(getPath(name), 'base64'));
  const writeBytes = async (name, bytes) =>
    blobUtil.fs.writeFile(await preparePath(name), fromByteArray(bytes), 'base64');

  return createSimulatedGlasses({
    files: {...files, readBytes, writeBytes},
    samples: createSamples((asset) => Image.resolveAssetSource(asset).uri),
    // The simulator's state ends with the app, so these glasses use legacy pairing, which remembers no owner.
    initialState: {isSecure: false},
  });
}
