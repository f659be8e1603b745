import { createContext } from 'react';

/** The address of the street GeoJSON. With null, the map draws only markers and shapes. */
export const StreetsUrlContext = createContext<string | null>(null);
