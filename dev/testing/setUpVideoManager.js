/* eslint-env jest */
import {NativeModules} from 'react-native';

// react-native-video ships no Jest setup. It reads this native module when it is imported, and calls it to seek and resume.
NativeModules.VideoManager = {seekCmd: jest.fn(), setPlayerPauseStateCmd: jest.fn()};
