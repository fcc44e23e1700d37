import { useState } from 'react';
import { COMPARE } from '@/constants/compare';
import { describeIntensityBasis, describeWeather, marksFor } from '@/constants/readback';
import { fluidTypeName, TABLE_TYPE_NAMES } from '@/constants/terms';
import { useComparison } from '@/hooks/form/useComparison';
import { useSeason } from '@/hooks/useSeason';
import { useSettings } from '@/hooks/useSettings';
import type { Weather } from '@/src/domain/calculation';
import type { Candidate, Comparison } from '@/src/domain/compare';
import { Column } from '@/src/ui/layout';
import { List } from '@/src/ui/List';
import { ListItem } from '@/src/ui/ListItem';
import { Notice } from '@/src/ui/Notice';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Text } from '@/src/ui/Text';
import { RotationField } from '../form/RotationField';
import { CalculatorSubscreen } from '../result/CalculatorSubscreen';
import { MarkList } from '../shell/MarkList';
import { CandidateRow } from './CandidateRow';

type CompareItem =
  | { kind: 'heading'; key: string }
  | { kind: 'candidate'; key: string; candidate: Candidate }
  | { kind: 'toggle'; key: string; count: number };

function createCandidateItem(candidate: Candidate): CompareItem {
  const key = [candidate.fluid.id, candidate.dilution, candidate.variant].join();
  return { kind: 'candidate', key, candidate };
}

function createItems({ usable, unusable }: Comparison, isExpanded: boolean): CompareItem[] {
  const items = usable.flatMap(({ fluidType, candidates }): CompareItem[] => [
    { kind: 'heading', key: fluidTypeName(fluidType) },
    ...candidates.map(createCandidateItem),
  ]);
  if (unusable.length > 0) items.push({ kind: 'toggle', key: 'toggle', count: unusable.length });
  return isExpanded ? [...items, ...unusable.map(createCandidateItem)] : items;
}

export function CompareView({ weather }: { weather: Weather }) {
  const { controller, needsRotation, comparison, selectCandidate } = useComparison(weather);
  const { tempUnit, tableType } = useSettings();
  const { edition, hasEnded } = useSeason();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderItem({ item }: { item: CompareItem }) {
    switch (item.kind) {
      case 'heading':
        return <SectionHeader title={item.key} />;
      case 'candidate':
        return (
          <CandidateRow candidate={item.candidate} tempUnit={tempUnit} onSelect={selectCandidate} />
        );
      case 'toggle':
        return (
          <ListItem
            title={COMPARE.unusable(item.count)}

            expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        );
    }
  }

  const basis = needsRotation ? COMPARE.allowanceTimes : COMPARE.holdoverTimes;
  const header = (
    <Column>
      <Column gap="none">
        <Text variant="subheading">{describeWeather(weather, tempUnit)}</Text>
        <Text variant="caption" color="muted">
          {[basis, TABLE_TYPE_NAMES[tableType], describeIntensityBasis(weather)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      <MarkList marks={marksFor({ ...edition, seasonEnded: hasEnded })} />
      {needsRotation && <RotationField controller={controller} />}
      {comparison?.usable.length === 0 && <Notice message={COMPARE.noneUsable} />}
    </Column>
  );

  return (
    <CalculatorSubscreen title={COMPARE.title} scrollable={false}>
      <List
        data={comparison ? createItems(comparison, isExpanded) : []}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
    </CalculatorSubscreen>
  );
}
