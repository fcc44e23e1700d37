import { useStore } from 'zustand';
import { APP } from '@/constants/app';
import type { Settings } from '@/src/domain/settings';
import { useApp } from './useApp';

export const useSettings = () => useStore(useApp().settings, (state) => state.settings);

/** The active authority's figures. */
export const useDataSet = () => useStore(useApp().settings, (state) => state.dataSet);

export const useReference = () => useApp().reference;

/** `lockedBy` is the operator's name if the operator has preset `key`, otherwise null. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings, reference } = useApp();
  const { name, presets } = reference.operator;
  return {
    value: useStore(settings, (state) => state.settings[key]),
    lockedBy: presets[key] === undefined ? null : (name ?? APP.unnamedOperator),
    setValue: (value: Settings[Key]) => void settings.getState().change({ [key]: value }),
  };
}
