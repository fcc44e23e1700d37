import { FluidSection } from '@/components/form/FluidSection';
import { WeatherSection } from '@/components/form/WeatherSection';
import { TabScreen } from '@/components/shell/AppScreen';
import { EditionLabel } from '@/components/shell/EditionLabel';
import { CALCULATOR } from '@/constants/calculator';
import { useCalculatorScreen } from '@/hooks/form/useCalculatorScreen';
import { useLaunchState } from '@/hooks/useApp';
import { Button } from '@/src/ui/Button';
import { Column } from '@/src/ui/layout';

export default function CalculatorScreen() {
  const { controller, submitCount, hasWeatherExpired, openResult, openCompare } =
    useCalculatorScreen();
  const isRedirectPending = useLaunchState((state) => state.isClockRedirectPending);
  if (isRedirectPending) return null;
  return (
    <TabScreen
      title={CALCULATOR.title}
      headerRight={<EditionLabel />}
      submitCount={submitCount}
      footer={<Button label={CALCULATOR.calculate} variant="primary" onPress={openResult} />}
    >
      <Column gap="xs">
        <FluidSection controller={controller} onCompare={openCompare} />
        <WeatherSection controller={controller} hasWeatherExpired={hasWeatherExpired} />
      </Column>
    </TabScreen>
  );
}
