import type { Answer, CellReference, Input, Refusal, Source } from '@/src/domain/answer';
import type { Edition } from '@/src/domain/dataSet';
import {
  formatBand,
  formatColderThan,
  formatKnots,
  formatShare,
  formatTemperature,
  formatTime,
} from './format/quantities';

export function refusalTitle(refusal: Refusal): string {
  return refusal.kind === 'no-guidance'
    ? 'Caution: no HOT guidance'
    : `Fluid not usable: ${refusalReason(refusal)}`;
}

const NOT_USABLE_REASONS = {
  'not-listed': 'Not in the current fluid list',
  dilution: 'Not offered at this dilution',
  'no-band': 'OAT too cold for this dilution',
};

export function refusalReason(refusal: Refusal): string {
  if (refusal.kind === 'below-lout') return `OAT below LOUT (${formatTemperature(refusal.lout)})`;
  if (refusal.kind === 'not-usable') return NOT_USABLE_REASONS[refusal.rule];
  switch (refusal.rule) {
    case 'condition-not-covered':
      return 'The tables give no time for this weather';
    case 'empty-cell':
    case 'no-band':
      return 'The table gives no time for this weather at this OAT';
    case 'condition-limit':
      return `This weather has no time ${formatColderThan(refusal.coldest)}`;
    case 'not-validated':
      return 'This fluid is not validated for ice pellets';
    case 'diluted':
      return 'Allowance times are for undiluted fluid only';
    case 'speed-class':
      return 'Type III allowance times are for high speed aircraft only';
    case 'rotation-speed':
      return `This allowance needs a rotation speed of at least ${formatKnots(refusal.minimumKt)}`;
  }
}

const INPUT_NAMES: Record<Input, string> = {
  fluid: 'the fluid',
  dilution: 'the dilution',
  variant: 'the variant (wing surface or speed class)',
  oat: 'the OAT',
  condition: 'the condition',
  intensity: 'the intensity',
  mix: 'what the pellets are mixed with',
  visibility: 'the visibility',
  daylight: 'the daylight (day or night)',
  lout: 'the LOUT of the fluid in the truck',
  rotation: 'the rotation speed',
};

/** An answer in a line. */
export function answerSummary(answer: Answer): string {
  if (answer.kind === 'time') return formatTime(answer);
  if (answer.kind !== 'needs-input') return refusalReason(answer);
  return `Needs ${answer.inputs.map((input) => INPUT_NAMES[input]).join(' and ')}`;
}

export const tableName = (number: string | null) =>
  number === null ? 'Provisional table' : `Table ${number}`;

export const sourceName = (source: Source) =>
  `${tableName(source.tableNumber)}, ${source.tableType}`;

export const rowName = ({ band, dilution }: Pick<CellReference, 'band' | 'dilution'>) =>
  dilution ? `${formatBand(band)}, ${dilution}` : formatBand(band);

export const cutMark = (share: number) => `Standard table used, cut to ${formatShare(share)}`;

export const provisionalMark = (agency: string) => `Provisional: derived from ${agency} figures`;

export const endedSeasonMark = (season: string) => `Past season: ${season} figures`;

/** A provisional set never bears the name of the agency that it stands in for. */
export const authorityName = ({
  name,
  agency,
  derivedFrom,
}: Pick<Edition, 'name' | 'agency' | 'derivedFrom'>) =>
  `${name} · ${derivedFrom ? 'provisional' : agency}`;
