import { CALCULATOR } from '@/constants/calculator';
import {
  MIX_OPTIONS,
  RARER_PRECIPITATION_OPTIONS,
  USUAL_PRECIPITATION_OPTIONS,
} from '@/constants/options';
import { REPORT } from '@/constants/report';
import { LABELS } from '@/constants/terms';
import type { FormController } from '@/hooks/form/formController';
import { useReportImport } from '@/hooks/form/useReportImport';
import { extraQuestions } from '@/src/domain/form/calculate';
import { choosePrecipitation, editSky } from '@/src/domain/form/weatherEdits';
import { getRequiredSkyInputs } from '@/src/domain/sky';
import { FieldError } from '@/src/ui/FieldError';
import { Column } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Select } from '@/src/ui/Select';
import { TileGroup } from '@/src/ui/TileGroup';
import { IntensityField } from './IntensityField';
import { LoutField } from './LoutField';
import { OatField } from './OatField';
import { ReportCard } from './ReportCard';
import { ReportSheet } from './ReportSheet';
import { RotationField } from './RotationField';
import { VisibilityField } from './VisibilityField';

interface WeatherSectionProps {
  controller: FormController;
  hasWeatherExpired?: boolean;
}

export function WeatherSection({ controller, hasWeatherExpired }: WeatherSectionProps) {
  const { form, dataSet, editForm, errors } = controller;
  const reportImport = useReportImport(controller);
  const questions = {
    ...getRequiredSkyInputs(form.sky, dataSet.snowVisibility),
    ...extraQuestions(dataSet, form),
  };

  return (
    <Column>
      <SectionHeader
        title={LABELS.weather}
        action={{ label: REPORT.paste, icon: 'paste', onPress: reportImport.pasteReport }}
      />
      {hasWeatherExpired && <Notice icon="info" message={CALCULATOR.staleWeather} />}
      {form.report && (
        <ReportCard report={form.report} controller={controller} onEdit={reportImport.openEditor} />
      )}
      <OatField controller={controller} />
      <TileGroup
        label={LABELS.condition}
        options={USUAL_PRECIPITATION_OPTIONS}
        overflow={{
          label: CALCULATOR.moreConditionsLabel,
          placeholder: CALCULATOR.moreConditions,
          options: RARER_PRECIPITATION_OPTIONS,
        }}
        value={form.sky.precipitation}
        onChange={(value) => editForm((current) => choosePrecipitation(current, value))}
      />
      <FieldError message={errors.condition} />
      {questions.intensity && <IntensityField controller={controller} />}
      {questions.mix && (
        <ScrollTarget>
          <SectionHeader minor title={CALCULATOR.mixedWith} />
          <Select
            label={CALCULATOR.mixedWith}
            placeholder={CALCULATOR.chooseMix}
            options={MIX_OPTIONS}
            value={form.sky.mix}
            onChange={(mix) => editForm((current) => editSky(current, { mix }))}
          />
          <FieldError message={errors.mix} />
        </ScrollTarget>
      )}
      {questions.visibility && <VisibilityField controller={controller} />}
      {questions.rotation && <RotationField controller={controller} />}
      {questions.lout && <LoutField controller={controller} />}
      {reportImport.editor.isOpen && <ReportSheet reportImport={reportImport} />}
    </Column>
  );
}
