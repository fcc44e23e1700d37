import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { savePreferences } from '@/src/db/preferences';
import { EMPTY_FORM, type FluidChoice, type Form, type FormEdit } from '@/src/domain/form/form';
import {
  clearExpiredWeather,
  updateEntryTimes,
  type EntryTimes,
} from '@/src/domain/form/weatherAge';
import type { Clock } from './services';
import type { Storage } from './storage';

interface CalculatorState {
  form: Form;
  /** Whether weather was dropped for its age, and none has been entered since. */
  weatherExpired: boolean;
  /** The authorities whose ended season the crew has confirmed since launch. */
  confirmedSeasons: string[];
  edit: (edit: FormEdit) => void;
  dropStaleWeather: () => void;
  confirmSeason: (authorityId: string) => void;
}

export function createCalculatorStore(storage: Storage, clock: Clock, choice: FluidChoice) {
  let entryTimes: EntryTimes = {};

  return createStore<CalculatorState>((set, get) => ({
    form: { ...EMPTY_FORM, choice },
    weatherExpired: false,
    confirmedSeasons: [],

    edit: (edit) => {
      const before = get().form;
      const form = edit(before);
      entryTimes = updateEntryTimes(entryTimes, before, form, clock.now());
      const isWeatherUnchanged = form.oat === before.oat && form.sky === before.sky;
      set({ form, weatherExpired: get().weatherExpired && isWeatherUnchanged });
      if (!shallow(form.choice, before.choice)) {
        void storage.save((sql) => savePreferences(sql, { fluidChoice: form.choice }));
      }
    },

    dropStaleWeather: () => {
      const form = clearExpiredWeather(get().form, entryTimes, clock.now());
      if (form === get().form) return;
      get().edit(() => form);
      set({ weatherExpired: true });
    },

    confirmSeason: (authorityId) =>
      set({ confirmedSeasons: [...get().confirmedSeasons, authorityId] }),
  }));
}
