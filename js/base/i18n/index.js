export * from './createLocale';
export * from './formatDuration';
export * from './LocaleContext';
export * from './timeZone';
