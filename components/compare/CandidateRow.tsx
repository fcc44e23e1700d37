import { answerSummary, cutMark } from '@/constants/answers';
import { COMPARE } from '@/constants/compare';
import { formatDegrees, formatTime } from '@/constants/format/quantities';
import { VARIANT_NAMES } from '@/constants/terms';
import type { Candidate } from '@/src/domain/compare';
import type { TempUnit } from '@/src/domain/temperature';
import { ListCard } from '@/src/ui/Card';
import { ListItem } from '@/src/ui/ListItem';

interface CandidateRowProps {
  candidate: Candidate;
  tempUnit: TempUnit;
  onSelect: (candidate: Candidate) => void;
}

function formatLoutMargin({ fluid, loutMargin }: Candidate, unit: TempUnit): string {
  if (loutMargin === null) return COMPARE.loutNotChecked;
  const degrees = formatDegrees(loutMargin, unit);
  return fluid.generic ? COMPARE.genericMargin(degrees) : COMPARE.margin(degrees);
}

export function CandidateRow({ candidate, tempUnit, onSelect }: CandidateRowProps) {
  const { fluid, dilution, variant, answer } = candidate;
  const title = [fluid.name, dilution, variant && VARIANT_NAMES[variant].toLowerCase()]
    .filter(Boolean)
    .join(', ');
  if (answer.kind !== 'time') {
    return (
      <ListCard>
        <ListItem title={title} subtitle={answerSummary(answer)} />
      </ListCard>
    );
  }
  const margin = formatLoutMargin(candidate, tempUnit);
  return (
    <ListCard>
      <ListItem
        title={title}
        subtitle={answer.cutTo === null ? margin : `${margin}. ${cutMark(answer.cutTo)}`}
        value={formatTime(answer)}
        onPress={() => onSelect(candidate)}
      />
    </ListCard>
  );
}
