export * from './FullScreenModal';
export * from './intervals';
export * from './MediaLabel';
export * from './playback';
export * from './SpeedButton';
export * from './StageScreen';
export * from './useRotation';
export * from './VideoPlayer';
