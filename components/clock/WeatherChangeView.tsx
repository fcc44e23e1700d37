import { WEATHER_CHANGE } from '@/constants/clock';
import { describeFluid, marksFor } from '@/constants/readback';
import { TABLE_TYPE_NAMES } from '@/constants/terms';
import { useWeatherChange } from '@/hooks/clock/useWeatherChange';
import type { Session } from '@/src/domain/clock/session';
import { Button } from '@/src/ui/Button';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { Text } from '@/src/ui/Text';
import { SignCheck } from '../form/SignCheck';
import { WeatherSection } from '../form/WeatherSection';
import { StackScreen } from '../shell/AppScreen';
import { MarkList } from '../shell/MarkList';
import { LimitsPreview } from './LimitsPreview';

export function WeatherChangeView({ session }: { session: Session }) {
  const { controller, treatment, submitCount, unconfirmedOat, preview, confirmChange } =
    useWeatherChange(session);
  return (
    <StackScreen
      title={WEATHER_CHANGE.title}
      parentHref="/clock"
      submitCount={submitCount}
      footer={
        <Button
          label={WEATHER_CHANGE.confirm}
          variant="primary"
          disabled={unconfirmedOat !== null}
          onPress={confirmChange}
        />
      }
    >
      <Text color="muted">{`${describeFluid(treatment)} · ${TABLE_TYPE_NAMES[treatment.tableType]}`}</Text>
      <WeatherSection controller={controller} />
      {unconfirmedOat !== null && (
        <ScrollTarget>
          <SignCheck
            oat={unconfirmedOat}
            dataSet={controller.dataSet}
            editForm={controller.editForm}
          />
        </ScrollTarget>
      )}
      {preview && (
        <ScrollTarget>
          <LimitsPreview preview={preview} />
          <MarkList marks={marksFor(session.provenance, preview.outcome)} />
        </ScrollTarget>
      )}
    </StackScreen>
  );
}
