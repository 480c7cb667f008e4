export * from './intervals';
export * from './playback';
export * from './VideoPlayer';
