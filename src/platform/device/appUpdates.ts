import type { Device } from '@/src/state/services';

/** The app store updates a phone build, so no update ever waits inside the app. */
export const onUpdateReady: Device['onUpdateReady'] = () => undefined;
