import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { loadStoredValue } from '@/utils/loadStoredValue';
import { Store } from '@/utils/Store';

const STORAGE_KEY = 'pitchoun.searchTown';
const FORMAT_VERSION = 1;

const townSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
const storedTownSchema = z.object({ version: z.literal(FORMAT_VERSION), town: townSchema });

export type SearchTown = z.infer<typeof townSchema>;

export interface TownState {
  isLoaded: boolean;
  town: SearchTown | null;
  /** True when `town` takes precedence over the device's position. It resets at each launch. */
  isTownPreferred: boolean;
}

export interface TownStore {
  state: Store<TownState>;
  selectTown: (town: SearchTown) => void;
  preferDevicePosition: () => void;
}

async function loadTown(): Promise<SearchTown | null> {
  return (await loadStoredValue(STORAGE_KEY, storedTownSchema))?.town ?? null;
}

/** Holds the town that the user last selected, across launches. */
export function createTownStore(): TownStore {
  const state = new Store<TownState>({ isLoaded: false, town: null, isTownPreferred: false });

  void loadTown().then((town) => {
    if (!state.get().isLoaded) state.set({ isLoaded: true, town, isTownPreferred: false });
  });

  return {
    state,
    selectTown({ name, lat, lng }) {
      const town = { name, lat, lng };
      state.set({ isLoaded: true, town, isTownPreferred: true });
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, town })).catch(
        (error: unknown) => console.warn(`Could not write ${STORAGE_KEY}`, error),
      );
    },
    preferDevicePosition: () => state.set({ ...state.get(), isTownPreferred: false }),
  };
}
