import { execFileSync } from 'node:child_process';
import { ROOT } from './paths';

/** Runs Node in the project root. Throws if it exits with an error. */
export function runNode(args: string[], environment: Record<string, string | undefined>): void {
  execFileSync(process.execPath, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...environment },
  });
}

export function runExpo(args: string[]): void {
  runNode([require.resolve('expo/bin/cli'), ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}
