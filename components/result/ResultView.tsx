import { router } from 'expo-router';
import { useState } from 'react';
import { formatTemperature } from '@/constants/format/quantities';
import { calculationDetails, marksFor } from '@/constants/readback';
import { RESULT } from '@/constants/result';
import { useTableLink } from '@/hooks/documents/useTableLink';
import { useSeason } from '@/hooks/useSeason';
import { useSettings } from '@/hooks/useSettings';
import { allowsClock } from '@/src/domain/answer';
import type { Calculation } from '@/src/domain/calculation';
import { Button } from '@/src/ui/Button';
import { Deferred } from '@/src/ui/Deferred';
import { DetailList } from '@/src/ui/DetailList';
import { StartClockSheet } from '../clock/StartClockSheet';
import { MarkList } from '../shell/MarkList';
import { CalculatorSubscreen } from './CalculatorSubscreen';
import { OutcomeCard } from './OutcomeCard';
import { ReportedOatNotice } from './ReportedOatNotice';
import { ResultNotes, WindNotice } from './ResultNotes';
import { SnowOutlook } from './SnowOutlook';

export function ResultView({ calculation }: { calculation: Calculation }) {
  const { outcome, weather } = calculation;
  const { tempUnit } = useSettings();
  const { edition, hasEnded } = useSeason();
  const openTable = useTableLink(edition.authorityId, outcome.source);
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const canStartClock = allowsClock(outcome);

  return (
    <CalculatorSubscreen
      title={RESULT.title}
      footer={
        <>
          {openTable && <Button label={RESULT.viewTable} onPress={openTable} />}
          <Button
            label={RESULT.start}
            variant="primary"
            disabled={!canStartClock}
            onPress={() => setIsStartSheetOpen(true)}
          />
        </>
      }
    >
      <OutcomeCard outcome={outcome} />
      <MarkList marks={marksFor({ ...edition, seasonEnded: hasEnded }, outcome)} />
      {weather.report && <ReportedOatNotice reportText={weather.report.text} oat={weather.oat} />}
      <WindNotice calculation={calculation} />
      <Deferred>
        <DetailList details={calculationDetails(calculation)} />
        {outcome.kind === 'time' && <SnowOutlook calculation={calculation} />}
        <ResultNotes calculation={calculation} />
        {!canStartClock && (
          <Button
            label={RESULT.usableFluids(formatTemperature(weather.oat, tempUnit))}
            onPress={() => router.navigate('/compare')}
          />
        )}
      </Deferred>
      {isStartSheetOpen && canStartClock && (
        <StartClockSheet calculation={calculation} onClose={() => setIsStartSheetOpen(false)} />
      )}
    </CalculatorSubscreen>
  );
}
