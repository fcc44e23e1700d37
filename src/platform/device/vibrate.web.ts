const VIBRATION_MS = 400;

/** Safari has no Vibration API, and Chromium logs an error if it is used before the first tap. */
export function vibrate(): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
    navigator.vibrate(VIBRATION_MS);
}
