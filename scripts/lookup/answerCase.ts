import { answerSummary, rowName } from '@/constants/answers';
import { allowedRange } from '@/constants/calculator';
import { describeSky, describeVisibility, marksFor } from '@/constants/readback';
import { openReasonText } from '@/constants/report';
import { isSingle, type Answer } from '@/src/domain/answer';
import type { Condition } from '@/src/domain/conditions';
import { variantFor } from '@/src/domain/dataSet';
import type { Aircraft } from '@/src/domain/fluids';
import { lookUp } from '@/src/domain/lookup';
import { proposeSky } from '@/src/domain/metar/propose';
import { EMPTY_SKY, resolveSky } from '@/src/domain/sky';
import { OAT_RANGE, type Tenths } from '@/src/domain/temperature';
import type { Case } from './readCase';

export interface Verdict {
  answer: string;
  table: string;
  reason: string;
}

export const invalid = (reason: string): Verdict => ({ answer: 'invalid', table: '', reason });

/** `45 to 95`, since a spreadsheet would turn `11-18` into a date. */
function answerText(answer: Answer): string {
  if (answer.kind !== 'time') return answer.kind;
  return isSingle(answer) ? String(answer.upper) : `${answer.lower} to ${answer.upper}`;
}

/** The column to read, from the row or else from its report, and a note on how it was reached. */
function resolveCondition(
  given: Case,
  oat: Tenths | null,
): { condition: Condition | null; note?: string } {
  const { set, report, condition } = given;
  if (condition !== 'snow' && (condition || !report)) return { condition };

  const proposal = report && proposeSky(report, oat, set.snowVisibility);
  if (report && proposal?.open && !condition) {
    return { condition: null, note: openReasonText(proposal.open, report, oat) };
  }
  const proposed = proposal?.sky ?? EMPTY_SKY;
  const sky = resolveSky(
    {
      ...proposed,
      precipitation: condition ?? proposed.precipitation,
      intensity: condition ? null : proposed.intensity,
      byVisibility: true,
      visibility: given.visibility ?? proposed.visibility,
      daylight: given.daylight,
    },
    oat,
    set.snowVisibility,
  );
  if (sky.kind === 'needs-input') return { condition: null, note: answerSummary(sky) };
  const basis = sky.visibilityCheck
    ? ` (${describeVisibility(sky.visibilityCheck, sky.intensity)})`
    : '';
  return { condition: sky.condition, note: describeSky(sky) + basis };
}

/** As in the app, the operator's fleet answers for the aircraft where the row does not. */
export function answerCase(given: Case, fleet: Partial<Aircraft>): Verdict {
  if (given.faults.length > 0) return invalid(given.faults.join('; '));
  const { set, fluid } = given;
  const oat = given.oat ?? given.report?.temperature?.value ?? null;
  if (oat !== null && (oat < OAT_RANGE.min || oat > OAT_RANGE.max)) {
    return invalid(`metar: its temperature is outside ${allowedRange('oat', 'C')}`);
  }

  const { condition, note } = resolveCondition(given, oat);
  if (!condition && note) return { answer: 'needs-input', table: '', reason: note };
  const answer = lookUp(set, {
    tableType: given.tableType,
    fluidId: fluid?.id ?? null,
    dilution: given.dilution,
    variant: given.variant ?? (fluid && variantFor(fluid, fleet)),
    oat,
    condition,
    lout: given.lout,
    rotationKt: given.rotationKt ?? fleet.rotationKt ?? null,
  });
  if (answer.kind === 'needs-input')
    return { answer: answer.kind, table: '', reason: answerSummary(answer) };

  const cell = answer.kind === 'time' ? answer.source.cell : null;
  const reason = [
    note,
    cell ? `${cell.condition}, ${rowName(cell)}` : answerSummary(answer),
    ...marksFor(
      { season: set.edition.season, derivedFrom: set.edition.derivedFrom, seasonEnded: false },
      answer,
    ),
  ];
  return {
    answer: answerText(answer),
    table: answer.source?.tableNumber ?? '',
    reason: reason.filter(Boolean).join('; '),
  };
}
