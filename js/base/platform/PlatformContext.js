import {createContext, useContext} from 'react';

const PlatformContext = createContext(null);

/** Provides the device services that the entry point created. `createNativePlatform` lists them. */
export function PlatformProvider({platform, children}) {
  return <PlatformContext.Provider value={platform}>{children}</PlatformContext.Provider>;
}

export function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return platform;
}
