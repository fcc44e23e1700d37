import { fromCelsius, type Tenths } from '../temperature';
import { parseVisibility, type Visibility } from '../visibility';
import type { WeatherGroup } from './report';

// One reader for each kind of group. Each gives null for a group that is not of its kind.

const PHENOMENON =
  /FZ(?:RA|DZ|FG|UP)|(?:BL|DR)(?:SN|DU|SA|PY)|(?:MI|BC|PR)FG|SH(?=.)|TS|RA|DZ|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS/g;

export function readWeather(group: string): WeatherGroup | null {
  const code = group.replace(/^[-+]/, '');
  const phenomena = code.match(PHENOMENON);
  if (phenomena?.join('') !== code) return null;
  const intensity = group.startsWith('-') ? 'light' : group.startsWith('+') ? 'heavy' : 'moderate';
  return { group, intensity, phenomena };
}

const WIND = /^(?:\d{3}|VRB|\/{3})P?(\d{2,3}|\/\/)(?:GP?(\d{2,3}|\/\/))?(KT|MPS|KMH)$/;
const KNOTS_PER_UNIT: Record<string, number> = { KT: 1, MPS: 3600 / 1852, KMH: 1000 / 1852 };

export function readWindKt(group: string): number | null {
  const [, speed, gust, unit = ''] = WIND.exec(group) ?? [];
  const knots = KNOTS_PER_UNIT[unit];
  return knots ? Math.max(Number(speed) || 0, Number(gust) || 0) * knots : null;
}

/** A prevailing visibility: one with a compass point is a minimum, and is passed over. */
export function readVisibility(group: string): Visibility | null {
  if (group === 'CAVOK') return { distance: 9999, unit: 'm' };
  const [, metres] = /^(\d{4})(?:NDV)?$/.exec(group) ?? [];
  if (metres) return { distance: Number(metres), unit: 'm' };
  const [, kilometres] = /^(\d{1,2})KM$/.exec(group) ?? [];
  if (kilometres) return { distance: Number(kilometres) * 1000, unit: 'm' };
  return group.endsWith('SM') ? parseVisibility(group) : null;
}

export function readTemperature(group: string): Tenths | null {
  const [, minus, degrees] = /^(M?)(\d{2})\/(?:M?\d{2}|\/\/|M{1,2}|XX)?$/.exec(group) ?? [];
  return degrees ? fromCelsius(minus ? -Number(degrees) : Number(degrees)) : null;
}

/** The remark that gives temperature and dew point in tenths, such as `T10331039`. */
export function readPreciseTemperature(group: string): Tenths | null {
  const [, sign, tenths] = /^T([01])(\d{3})(?:[01]\d{3}|\/{4})?$/.exec(group) ?? [];
  return tenths ? fromCelsius(Number(tenths) / (sign === '1' ? -10 : 10)) : null;
}

const CLOUD = /^(?:(?:FEW|SCT|BKN|OVC|VV|\/{3})(?:\d{3}|\/{3})(?:CB|TCU|\/{3})?|SKC|CLR|NSC|NCD)$/;
const PRESSURE = /^[AQ](?:\d{4}|\/{4})$/;

/** Whether the group belongs after the place where present weather is reported. */
export const followsWeather = (group: string) =>
  CLOUD.test(group) || PRESSURE.test(group) || readTemperature(group) !== null;

const UNNEEDED = [
  /^(?:AUTO|COR|CC[A-Z]|RTD|NSW)$/,
  /^\d{3}V\d{3}$/, // varying wind direction
  /^\d{4}(?:[NS][EW]?|[EW])$/, // directional minimum visibility
  /^\/{4}(?:SM|\/)?$/, // visibility, wind or temperature not observed
  /^R\d{2}[LCR]?\/(?:[\d/MPVUDN]|FT|CLRD)*$/, // runway visual range or runway state
];

/** Whether the group is understood, and says nothing of the weather at the aerodrome now. */
export function isUnneeded(group: string): boolean {
  const [, elsewhere] = /^[-+]?(?:VC|RE)(.+)$/.exec(group) ?? [];
  if (elsewhere) return ['SH', '//'].includes(elsewhere) || readWeather(elsewhere) !== null;
  return UNNEEDED.some((pattern) => pattern.test(group));
}

/** Whether an unknown group could be a garbled weather group, wherever it stands. */
export const resemblesWeather = (group: string) =>
  /^[-+]|FZ|^(?:SH|TS)?(?:RA|DZ|SN(?!OCLO)|SG|PL|GS|GR(?!N)|UP|BR|FG)/.test(group);
