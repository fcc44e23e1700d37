import { MINUTE, SECOND } from '@/src/domain/time';
import type { App } from './openApp';

/** Failed alert scheduling is retried once in this many one-second ticks. */
const RETRY_INTERVAL_TICKS = 10;

/** Reads the device's time on each second and on return to the foreground. Returns a stop function. */
export function startClockTimer({ services, clock, alerts }: App): () => void {
  let timer: ReturnType<typeof setTimeout>;

  let tickCount = 0;

  function handleTick() {
    // iOS counts an alert down from when it was scheduled, so a jump in time needs new ones.
    const jumped = services.clock.now() - clock.getState().deviceTime > MINUTE;
    void clock.getState().tick();
    const isRetryDue =
      alerts.getState().delivery === 'failed' && ++tickCount % RETRY_INTERVAL_TICKS === 0;
    if (jumped || isRetryDue) void alerts.getState().sync();
    timer = setTimeout(handleTick, SECOND - (services.clock.now() % SECOND));
  }

  handleTick();
  const stopListening = services.device.onForeground(() => {
    void clock.getState().tick();
    void alerts.getState().sync();
  });

  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
