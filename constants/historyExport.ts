import { limitsFrom, type Limits } from '@/src/domain/clock/limits';
import { limitsOf, type Session } from '@/src/domain/clock/session';
import {
  statusAtStop,
  statusAtTakeOff,
  type Bound,
  type ClockStatus,
} from '@/src/domain/clock/status';
import { toCelsius } from '@/src/domain/temperature';
import { sourceName } from './answers';
import { limitsText, stateName } from './clock';
import { formatBand } from './format/quantities';
import { formatSpan } from './format/times';
import { describeIntensityBasis, describeSky, describeWeather, marksFor } from './readback';

const utc = (instant: number) => new Date(instant).toISOString().replace(/\.\d+/, '');

export const exportFileName = (now: number) => `wingclock-history-${utc(now).slice(0, 10)}.csv`;

const minutes = (limits: Limits, bound: Bound) => (limits.kind === 'time' ? limits[bound] : null);
const basis = (limits: Limits) => (limits.kind === 'time' ? limits.basis : 'none');
const state = (status: ClockStatus | null) => status && stateName(status);

function describeChange(change: Session['changes'][number]): string {
  if (change.kind === 'start') {
    return `${utc(change.at)} start moved from ${utc(change.from)} to ${utc(change.to)}`;
  }
  const { weather, outcome } = change.calculation;
  const source = outcome.source ? ` (${sourceName(outcome.source)})` : '';
  return `${utc(change.at)} weather changed to ${describeWeather(weather, 'C')}${source}: ${limitsText(change.limits)}`;
}

const remarks = ({ provenance, calculation, setBackBy }: Session) => [
  ...marksFor(provenance, calculation.outcome),
  ...(setBackBy > 0 ? [`Device time set back by ${formatSpan(setBackBy)}`] : []),
];

/** The exported history's columns, in order. */
export const EXPORT_COLUMNS: Record<
  string,
  (session: Session) => string | number | null | undefined
> = {
  start_utc: ({ appliedAt }) => utc(appliedAt),
  stop_utc: ({ stop }) => stop && utc(stop.at),
  flight_number: ({ flightNumber }) => flightNumber,
  take_off_utc: ({ takeOffAt }) => (takeOffAt === null ? null : utc(takeOffAt)),
  authority: ({ provenance }) => provenance.authorityId,
  table_type: ({ calculation }) => calculation.treatment.tableType,
  fluid: ({ calculation }) => calculation.treatment.fluidName,
  dilution: ({ calculation }) => calculation.treatment.dilution,
  variant: ({ calculation }) => calculation.treatment.variant,
  lout_c: ({ calculation: { treatment } }) =>
    treatment.lout === null ? null : toCelsius(treatment.lout),
  rotation_kt: ({ calculation }) => calculation.treatment.rotationKt,
  oat_c: ({ calculation }) => toCelsius(calculation.weather.oat),
  condition: ({ calculation }) => calculation.weather.condition,
  weather: ({ calculation }) => describeSky(calculation.weather),
  intensity_from: ({ calculation }) => describeIntensityBasis(calculation.weather),
  metar: ({ calculation }) => calculation.weather.report?.text,
  source: ({ calculation: { outcome } }) => outcome.source && sourceName(outcome.source),
  band: ({ calculation: { outcome } }) =>
    outcome.source?.cell && formatBand(outcome.source.cell.band),
  first_lower_min: ({ calculation }) => minutes(limitsFrom(calculation.outcome), 'lower'),
  first_upper_min: ({ calculation }) => minutes(limitsFrom(calculation.outcome), 'upper'),
  changes: ({ changes }) => changes.map(describeChange).join('; '),
  time_kind: (session) => basis(limitsOf(session)),
  lower_min: (session) => minutes(limitsOf(session), 'lower'),
  upper_min: (session) => minutes(limitsOf(session), 'upper'),
  take_off_light: (session) => statusAtTakeOff(session)?.light,
  final_light: (session) => statusAtStop(session)?.light,
  final_state: (session) => state(statusAtStop(session)),
  stop_reason: ({ stop }) => stop?.reason,
  season: ({ provenance }) => provenance.season,
  data_version: ({ provenance }) => provenance.dataVersion,
  remarks: (session) => remarks(session).join('; '),
  session_id: ({ id }) => id,
};
