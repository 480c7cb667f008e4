import {createContext, useContext} from 'react';

export const LocaleContext = createContext(null);

/** @returns {ReturnType<typeof import('./createLocale').createLocale>} */
export function useLocale() {
  return useContext(LocaleContext);
}
