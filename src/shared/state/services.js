import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The adapters that the entry point passed to `App`; `index.js` lists them. */
export function useServices() {
  return useContext(ServicesContext);
}
