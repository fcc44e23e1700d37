/** A browser applies a new system time zone without a reload. */
export const reloadOnTimeZoneChange = (): void => undefined;
