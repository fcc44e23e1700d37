import type { PropsWithChildren } from 'react';
import { answerSummary } from '@/constants/answers';
import { SESSION } from '@/constants/history';
import { calculationDetails, NOT_CHECKED_AGAINST_VISIBILITY } from '@/constants/readback';
import { RESULT } from '@/constants/result';
import { LABELS } from '@/constants/terms';
import { useTableLink } from '@/hooks/documents/useTableLink';
import { useReference } from '@/hooks/useSettings';
import type { Calculation } from '@/src/domain/calculation';
import { snowFalls } from '@/src/domain/sky';
import { DetailList, DetailRow } from '@/src/ui/DetailList';
import { Hint } from '@/src/ui/Hint';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';

interface CalculationRecordProps extends PropsWithChildren {
  title: string;
  calculation: Calculation;
  authorityId: string;
  /** The data version that produced `calculation`. */
  dataVersion: string;
}

/** A stored calculation. `children` are further detail rows. */
export function CalculationRecord({
  title,
  calculation,
  authorityId,
  dataVersion,
  children,
}: CalculationRecordProps) {
  const { weather, outcome } = calculation;
  const isCurrentVersion = useReference().version === dataVersion;
  const openTable = useTableLink(authorityId, isCurrentVersion ? outcome.source : null);
  return (
    <Column>
      <SectionHeader
        title={title}
        action={openTable && { label: RESULT.viewTable, onPress: openTable }}
      />
      <DetailList details={calculationDetails(calculation)}>
        {snowFalls(weather) && !weather.visibilityCheck && (
          <DetailRow label={SESSION.intensity} value={NOT_CHECKED_AGAINST_VISIBILITY} />
        )}
        {weather.report && <DetailRow label={LABELS.report} value={weather.report.text} />}
        <DetailRow label={SESSION.lookedUp} value={answerSummary(outcome)} />
        {children}
      </DetailList>
      {!isCurrentVersion && <Hint message={SESSION.otherVersion} />}
    </Column>
  );
}
