import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { Device } from '@/src/state/services';
import { onUpdateReady } from './appUpdates';
import { shareCsv } from './shareCsv';
import { createUuid } from './uuid';
import { vibrate } from './vibrate';

function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

// A browser may refuse the wake lock, for example in battery saver mode. The clock is unaffected.
const ignoreError = () => undefined;

function keepAwake(): () => void {
  const acquireWakeLock = () => void activateKeepAwakeAsync().catch(ignoreError);
  acquireWakeLock();
  // A browser releases the wake lock whenever the page is hidden.
  const unsubscribe = onForeground(acquireWakeLock);
  return () => {
    unsubscribe();
    deactivateKeepAwake().catch(ignoreError);
  };
}

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  newId: createUuid,
  readClipboard: () => getStringAsync(),
  onForeground,
  keepAwake,
  vibrate,
  shareCsv,
  onUpdateReady,
};
