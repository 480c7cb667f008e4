import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services').createServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
