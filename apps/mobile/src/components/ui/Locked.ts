import { createContext } from 'react';

/** True inside a form that cannot be sent now. The kit's controls then take no input. */
export const Locked = createContext(false);
