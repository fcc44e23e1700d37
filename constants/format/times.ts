import { TZDateMini } from '@date-fns/tz/date/mini';
import { format } from 'date-fns/format';
import { DAY, HOUR, MINUTE, SECOND, type TimeZone } from '@/src/domain/time';
import { counted, formatMinutes, withUnit } from './quantities';

// An offset, not 'UTC': @date-fns/tz reads offsets itself where Intl cannot, as on Hermes.
const UTC = '+00:00';

const inZone = (instant: number, zone: TimeZone, pattern: string) =>
  format(zone === 'utc' ? new TZDateMini(instant, UTC) : instant, pattern);

/** As the time fields hold it: "14:02". */
export const formatDigits = (instant: number, zone: TimeZone) =>
  // TZDate calls Intl several times per instance, which is too slow for the clock's many labels.
  zone === 'utc' ? new Date(instant).toISOString().slice(11, 16) : format(instant, 'HH:mm');

export const formatClock = (instant: number, zone: TimeZone) =>
  `${formatDigits(instant, zone)}${zone === 'utc' ? 'Z' : ''}`;

export const formatDay = (instant: number, zone: TimeZone) =>
  inZone(instant, zone, 'EEEE d MMMM yyyy');

/** From the `2027-08-31` of a season file. */
export const formatDate = (isoDate: string) => inZone(Date.parse(isoDate), 'utc', 'd MMMM yyyy');

/** mm:ss or h:mm:ss, rounded down. */
export function formatDuration(duration: number): string {
  const hours = Math.floor(duration / HOUR);
  const minutesAndSeconds = [(duration % HOUR) / MINUTE, (duration % MINUTE) / SECOND]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "8 min", "2 h 5 min" or "3 days", rounded down. */
export function formatSpan(span: number): string {
  const hours = Math.floor(span / HOUR);
  if (hours >= 48) return counted(Math.floor(span / DAY), 'day');
  const minutes = formatMinutes(Math.floor((span % HOUR) / MINUTE));
  return hours > 0 ? `${withUnit(hours, 'h')} ${minutes}` : minutes;
}

export const formatAgo = (age: number) => (age < MINUTE ? 'just now' : `${formatSpan(age)} ago`);
