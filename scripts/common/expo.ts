import { execFileSync } from 'node:child_process';
import { ROOT } from './paths';

/** Runs the Expo CLI offline and without telemetry. Throws if it exits with an error. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
