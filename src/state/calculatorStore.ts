import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { savePreferences } from '@/src/db/preferences';
import { EMPTY_FORM, type FluidChoice, type Form, type FormEdit } from '@/src/domain/form/form';
import { clearOat, clearSky } from '@/src/domain/form/weatherEdits';
import { MINUTE } from '@/src/domain/time';
import type { Clock } from './services';
import type { Storage } from './storage';

const WEATHER_MAX_AGE = 30 * MINUTE;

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
  // Each ages alone, so that entering one never makes the other look fresh.
  const enteredAt: Record<'oat' | 'sky', number | null> = { oat: null, sky: null };
  const clearers = { oat: clearOat, sky: clearSky };
  const parts = ['oat', 'sky'] as const;

  return createStore<CalculatorState>((set, get) => ({
    form: { ...EMPTY_FORM, choice },
    weatherExpired: false,
    confirmedSeasons: [],

    edit: (edit) => {
      const before = get().form;
      const form = edit(before);
      const entered = parts.filter((part) => form[part] !== before[part]);
      for (const part of entered) {
        enteredAt[part] = form[part] === EMPTY_FORM[part] ? null : clock.now();
      }
      set({ form, weatherExpired: get().weatherExpired && entered.length === 0 });
      if (!shallow(form.choice, before.choice)) {
        void storage.save((sql) => savePreferences(sql, { fluidChoice: form.choice }));
      }
    },

    dropStaleWeather: () => {
      for (const part of parts) {
        const at = enteredAt[part];
        const age = at === null ? 0 : clock.now() - at;
        // A negative age means that the device's time went back, and the true age is unknown.
        if (age > WEATHER_MAX_AGE || age < -MINUTE) {
          get().edit(clearers[part]);
          set({ weatherExpired: true });
        }
      }
    },

    confirmSeason: (authorityId) =>
      set({ confirmedSeasons: [...get().confirmedSeasons, authorityId] }),
  }));
}
