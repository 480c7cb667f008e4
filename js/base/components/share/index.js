export * from './createQrPath';
export * from './LinkPanel';
export * from './ShareSheet';
