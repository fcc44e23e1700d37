import type { OpenReason } from '@/src/domain/metar/propose';
import type { ReportProblem } from '@/src/domain/metar/read';
import type { Report } from '@/src/domain/metar/report';
import type { Tenths } from '@/src/domain/temperature';
import { formatTemperature, formatVisibility } from './format/quantities';
import { formatAgo, formatSpan } from './format/times';

export const REPORT = {
  paste: 'Paste METAR',
  edit: 'Edit',
  editLabel: 'Edit the report',
  remove: 'Remove the report',
  sheetTitle: 'Weather report',
  field: 'METAR or SPECI',
  use: 'Use report',
  useOld: 'Accept its age and use it',
  clipboardRefused: 'The clipboard could not be read. Paste or type the report here.',
  old: (age: number) =>
    `This report is ${formatSpan(age)} old. The weather may have changed since.`,
  describeWarmerOat: (reportedOat: string) =>
    `This OAT is warmer than the report’s ${reportedOat}.`,
  heading: (station: string, age: number) => `${station}, issued ${formatAgo(age)}`,
};

export const REPORT_PROBLEMS: Record<ReportProblem, string> = {
  empty: 'No report came from the clipboard. Paste or type one here.',
  'too-long': 'The text is over 2,000 characters. Give one report only.',
  forecast: 'This is a TAF, a forecast. Give a METAR or SPECI.',
  several: 'There are several reports here. Give the latest one only.',
  'not-a-report': 'This is not a METAR. One starts with a station and a time, like KORD 071851Z.',
};

export function openReasonText(reason: OpenReason, report: Report, oat: Tenths | null): string {
  switch (reason) {
    case 'unknown-group':
      return `Not understood: ${report.unknownGroups.join(' ')}. Choose the condition.`;
    case 'unknown-precipitation':
      return 'The station could not tell what is falling (UP). Choose the condition.';
    case 'nothing-falling':
      return 'Nothing is falling. Frost and freezing mist are not in a report: choose the condition.';
    case 'liquid':
      return oat !== null && oat > 0
        ? 'Rain or drizzle may freeze on a cold-soaked wing, or at 0\u00a0°C and below. Choose the condition.'
        : 'Rain or drizzle at 0\u00a0°C and below may freeze. Choose the condition.';
  }
}

/** What was read, and from which groups. */
export function describeReading({ temperature, visibility, weather }: Report): string {
  const groups = weather.map(({ group }) => group).join(' ');
  return [
    temperature
      ? `${formatTemperature(temperature.value)} from ${temperature.group}`
      : 'No temperature',
    visibility ? `${formatVisibility(visibility.value)} from ${visibility.group}` : 'no visibility',
    groups ? `weather from ${groups}` : 'no weather group',
  ].join('; ');
}
