import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed in: `apiUrl`, `keyValueStore` (AsyncStorage's methods) and the interfaces in this folder. */
export const useServices = () => useContext(ServicesContext);
