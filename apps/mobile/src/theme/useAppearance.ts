import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from './themes';

export type Appearance = Scheme | 'system';

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

/** The member's choice of light, dark or the system's theme, kept on the device. */
export const useAppearance = create<AppearanceState>()(
  persist((set) => ({ appearance: 'system', setAppearance: (appearance) => set({ appearance }) }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
