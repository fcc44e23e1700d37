const STORAGE_KEY = 'wingclock-dev-clock-offset';

/**
 * The device clock plus an adjustable offset. A browser keeps the offset across reloads; otherwise
 * a running session would see each reload as the device time being set back.
 */
export function createOffsetClock() {
  const storage = typeof localStorage === 'undefined' ? null : localStorage;
  let offset = Number(storage?.getItem(STORAGE_KEY) ?? 0);
  return {
    now: () => Date.now() + offset,
    getOffset: () => offset,
    setOffset(nextOffset: number) {
      offset = nextOffset;
      storage?.setItem(STORAGE_KEY, String(offset));
    },
  };
}

export type OffsetClock = ReturnType<typeof createOffsetClock>;
