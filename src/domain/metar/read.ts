// Our own reader, because metar-taf-parser drops groups that it does not know (`-FZRAA`,
// `-SNFZDZ`) without a word, and misses a temperature that has no dew point.
import { parseVisibility, type Visibility } from '../visibility';
import {
  followsWeather,
  isUnneeded,
  readPreciseTemperature,
  readTemperature,
  readVisibility,
  readWeather,
  readWindKt,
  resemblesWeather,
} from './groups';
import type { Reading, Report } from './report';

export const REPORT_MAX_LENGTH = 2000;

export type ReportProblem = 'empty' | 'too-long' | 'forecast' | 'several' | 'not-a-report';

export type ReportResult =
  { report: Report; problem: null } | { report: null; problem: ReportProblem };

const HEADING =
  /^(?:\d{4}\/\d\d\/\d\d \d\d:\d\d )?(?:(?:METAR|SPECI) )?(?:COR )?([A-Z][A-Z\d]{3}) (0[1-9]|[12]\d|3[01])([01]\d|2[0-3])([0-5]\d)Z (?!NIL$)(.+)$/;
// Canadian remarks name the time of the next observation: "NEXT 251200Z".
const ANY_HEADING = /(?:^|[ =])(?!NEXT)[A-Z][A-Z\d]{3} \d{6}Z/g;
const FORECAST = /(?:^|[ =])TAF | \d{6}Z \d{4}\/\d{4}/;
const TREND = /(?:^| )(?:TEMPO|BECMG|NOSIG|INTER|PROB\d\d|FM\d{4})(?: |$)/;
// A numeric fragment joins the number after it. `1 1/2SM` is then one group, and `3/ 4SM` and
// `M 02/M07` are unknown groups instead of 4 SM and +2 °C.
const GROUP = /(?:(?:[-MP/]|[MP]?\d{1,2}\/?) )+\d\S*|\S+/g;

const refuse = (problem: ReportProblem): ReportResult => ({ report: null, problem });

export function readReport(pasted: string): ReportResult {
  if (pasted.length > REPORT_MAX_LENGTH) return refuse('too-long');
  const text = pasted
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/[ =]+$/, '')
    .trim();
  if (text === '') return refuse('empty');
  if (FORECAST.test(text)) return refuse('forecast');
  if ((text.match(ANY_HEADING)?.length ?? 0) > 1) return refuse('several');
  const [, station, day, hour, minute, rest] = HEADING.exec(text) ?? [];
  if (!station || !rest) return refuse('not-a-report');

  const [body = '', ...remarkParts] = rest.split(/(?:^| )RMK(?: |$)/);
  const remarks = remarkParts.join(' ');
  const groups = body.split(TREND)[0]?.match(GROUP) ?? [];
  const report: Report = {
    text,
    station,
    issued: { day: Number(day), hour: Number(hour), minute: Number(minute) },
    temperature:
      firstReading(remarks.split(' '), readPreciseTemperature) ??
      firstReading(groups, readTemperature),
    visibility: remarks.includes('SFC VIS')
      ? readSurfaceVisibility(remarks)
      : firstReading(groups, readVisibility),
    windKt: firstReading(groups, readWindKt)?.value ?? 0,
    weather: groups.flatMap((group) => readWeather(group) ?? []),
    unknownGroups: unknownGroups(groups),
    smallHail: remarks.includes('GR LESS THAN 1/4'),
  };
  return { report, problem: null };
}

function firstReading<T>(groups: string[], read: (group: string) => T | null): Reading<T> | null {
  for (const group of groups) {
    const value = read(group);
    if (value !== null) return { value, group };
  }
  return null;
}

/** An unreadable one leaves the visibility to the crew, since the body's is then the tower's. */
function readSurfaceVisibility(remarks: string): Reading<Visibility> | null {
  const [group, distance = ''] =
    /SFC VIS (\d \d+\/\d{1,2}(?!\d)\S*|\d+ \/\S*|\S+)/.exec(remarks) ?? [];
  const value =
    readVisibility(distance) ?? (/^\d{3}/.test(distance) ? null : parseVisibility(`${distance}SM`));
  return group && value ? { value, group } : null;
}

const isUnderstood = (group: string) =>
  followsWeather(group) ||
  isUnneeded(group) ||
  [readWeather, readWindKt, readVisibility].some((read) => read(group) !== null);

/** Any unknown group between the visibility and the cloud; elsewhere, one that looks like weather. */
function unknownGroups(groups: string[]): string[] {
  const visibility = groups.findIndex((group) => readVisibility(group) !== null);
  const cloud = groups.findIndex((group, at) => at > visibility && followsWeather(group));
  return groups.filter((group, at) => {
    const whereWeatherGoes = at > visibility && (cloud < 0 || at < cloud);
    return !isUnderstood(group) && (whereWeatherGoes || resemblesWeather(group));
  });
}
