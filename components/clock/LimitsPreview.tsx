import { refusalReason } from '@/constants/answers';
import { limitsText, stateName, WEATHER_CHANGE } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import type { WeatherChangePreview } from '@/hooks/clock/useWeatherChange';
import { useSettings } from '@/hooks/useSettings';
import { DetailList, DetailRow } from '@/src/ui/DetailList';
import { Hint } from '@/src/ui/Hint';
import { LIGHT_APPEARANCE } from './lightAppearance';

/** Why `nextLimits` differ from the time that the new weather gives by itself, if they do. */
function explainLimits({ outcome, nextLimits }: WeatherChangePreview): string | null {
  if (outcome.kind !== 'time') return `${refusalReason(outcome)}.`;
  if (nextLimits.kind !== 'time') return WEATHER_CHANGE.staysWithout;
  if (nextLimits.basis === 'allowance') return WEATHER_CHANGE.becomesAllowance;
  const isLonger = outcome.lower > nextLimits.lower || outcome.upper > nextLimits.upper;
  return isLonger ? WEATHER_CHANGE.noGain : null;
}

export function LimitsPreview({ preview }: { preview: WeatherChangePreview }) {
  const { currentLimits, nextLimits, nextLight, expiresAt } = preview;
  const { timeZone } = useSettings();
  const explanation = explainLimits(preview);
  return (
    <>
      <DetailList
        details={[
          { label: WEATHER_CHANGE.before, value: limitsText(currentLimits) },
          { label: WEATHER_CHANGE.after, value: limitsText(nextLimits) },
        ]}
      >
        {expiresAt !== null && (
          <DetailRow label={WEATHER_CHANGE.expiry} value={formatClock(expiresAt, timeZone)} />
        )}
        <DetailRow
          label={WEATHER_CHANGE.nextState}
          value={stateName({ light: nextLight, limits: nextLimits })}
          valueColor={LIGHT_APPEARANCE[nextLight].color}
        />
      </DetailList>
      {explanation && <Hint emphasized message={explanation} />}
    </>
  );
}
