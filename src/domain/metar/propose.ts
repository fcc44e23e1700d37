import { heaviest, type Intensity } from '../conditions';
import {
  EMPTY_SKY,
  getRequiredSkyInputs,
  type PelletMix,
  type Precipitation,
  type Sky,
} from '../sky';
import type { Tenths } from '../temperature';
import type { VisibilityTable } from '../visibility';
import type { Report } from './report';

/** Why a report leaves the condition to the crew. */
export type OpenReason = 'unknown-group' | 'unknown-precipitation' | 'nothing-falling' | 'liquid';

export interface Proposal {
  sky: Sky;
  open: OpenReason | null;
}

type Fall = 'DZ' | 'FZDZ' | 'FZRA' | 'GR' | 'IC' | 'PL' | 'RA' | 'SN' | 'UP';
type Verdict = { precipitation: Precipitation; mix?: PelletMix } | { open: OpenReason };

const US_STATION = /^(?:K(?!Q)|P[AFHOP])/;
const CANADIAN_STATION = /^C/;
const WINDY_KT = 25;

// Keyed by what is falling, in alphabetical order.
const VERDICTS: Record<string, Verdict> = {
  '': { open: 'nothing-falling' },
  DZ: { open: 'liquid' },
  RA: { open: 'liquid' },
  'DZ RA': { open: 'liquid' },
  IC: { precipitation: 'freezing_fog' },
  FZDZ: { precipitation: 'freezing_drizzle' },
  FZRA: { precipitation: 'light_freezing_rain' },
  SN: { precipitation: 'snow' },
  'RA SN': { precipitation: 'snow_rain' },
  'DZ SN': { precipitation: 'snow_drizzle' },
  PL: { precipitation: 'pellets', mix: 'alone' },
  'PL SN': { precipitation: 'pellets', mix: 'snow' },
  'FZDZ PL': { precipitation: 'pellets', mix: 'freezing_drizzle' },
  'DZ PL': { precipitation: 'pellets', mix: 'drizzle' },
  'FZRA PL': { precipitation: 'pellets', mix: 'freezing_rain' },
  'PL RA': { precipitation: 'pellets', mix: 'rain' },
  'FZRA PL SN': { precipitation: 'pellets', mix: 'freezing_rain_snow' },
  'PL RA SN': { precipitation: 'pellets', mix: 'rain_snow' },
};

const VERDICTS_IN_FREEZING_FOG: Record<string, Verdict> = {
  '': { precipitation: 'freezing_fog' },
  IC: { precipitation: 'freezing_fog' },
  SN: { precipitation: 'snow_freezing_fog' },
};

const OTHER: Verdict = { precipitation: 'other' };

/** What the report suggests for the form. `oat` is the one in use, which may be the crew's own. */
export function proposeSky(
  report: Report,
  oat: Tenths | null,
  table: VisibilityTable | null,
): Proposal {
  const { falls, intensity } = whatFalls(report);
  const verdict = judge(report, falls, intensity, oat);
  const sky: Sky = {
    ...EMPTY_SKY,
    ...('open' in verdict ? {} : verdict),
    byVisibility: true,
    visibility: report.visibility?.value ?? null,
    // A reported "light" leaves the visibility table free to say very light.
    reportedSnow: falls.has('SN') ? (intensity === 'light' ? 'very_light' : intensity) : null,
  };
  // Without a visibility table, the intensity of anything that includes snow is left to the crew.
  const reportGivesIntensity =
    getRequiredSkyInputs(sky, table).intensity && (table !== null || !falls.has('SN'));
  return {
    sky: reportGivesIntensity ? { ...sky, intensity } : sky,
    open: 'open' in verdict ? verdict.open : null,
  };
}

export const isWindy = (report: Report) => report.windKt >= WINDY_KT || reports(report, 'BLSN');

const reports = (report: Report, phenomenon: string) =>
  report.weather.some(({ phenomena }) => phenomena.includes(phenomenon));

function fallOf(phenomenon: string, { station, smallHail }: Report): Fall | null {
  switch (phenomenon) {
    case 'SG':
      return 'SN';
    // Snow pellets in North America; elsewhere the code also covers small hail.
    case 'GS':
      return US_STATION.test(station) || CANADIAN_STATION.test(station) ? 'SN' : 'PL';
    case 'GR':
      return US_STATION.test(station) && smallHail ? 'PL' : 'GR';
    case 'FZUP':
      return 'UP';
    case 'DZ':
    case 'FZDZ':
    case 'FZRA':
    case 'IC':
    case 'PL':
    case 'RA':
    case 'SN':
    case 'UP':
      return phenomenon;
    default:
      return null;
  }
}

function whatFalls(report: Report) {
  const found = report.weather.flatMap(({ phenomena, intensity }) =>
    phenomena.flatMap((phenomenon) => {
      const fall = fallOf(phenomenon, report);
      return fall ? { fall, intensity: fall === 'IC' ? null : intensity } : [];
    }),
  );
  const falls = new Set(found.map(({ fall }) => fall));
  if (falls.has('SN')) falls.delete('IC');
  return { falls, intensity: heaviest(found.map(({ intensity }) => intensity)) };
}

function judge(
  report: Report,
  falls: Set<Fall>,
  intensity: Intensity | null,
  oat: Tenths | null,
): Verdict {
  if (report.unknownGroups.length > 0) return { open: 'unknown-group' };
  if (falls.has('UP')) return { open: 'unknown-precipitation' };
  const key = [...falls].sort().join(' ');
  if (inFreezingFog(report, oat, falls.size > 0)) return VERDICTS_IN_FREEZING_FOG[key] ?? OTHER;
  if (key === 'FZRA' && intensity !== 'light') return OTHER;
  return VERDICTS[key] ?? OTHER;
}

function inFreezingFog(report: Report, oat: Tenths | null, somethingFalls: boolean): boolean {
  if (reports(report, 'FZFG')) return true;
  // `M00`, or a warmer OAT from the crew, leaves doubt. The fog then counts where it takes time
  // away, and not where it would be the only reason to give one.
  const reportedBelowZero = /^(?:M|T1)/.test(report.temperature?.group ?? '');
  const freezing = (oat !== null && oat < 0) || (reportedBelowZero && somethingFalls);
  return freezing && reports(report, 'FG');
}
