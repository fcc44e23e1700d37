import { router } from 'expo-router';
import { AuthorityField } from '@/components/settings/AuthorityField';
import { ClearHistoryItem } from '@/components/settings/ClearHistoryItem';
import { DataSummary } from '@/components/settings/DataSummary';
import { OperatorSummary } from '@/components/settings/OperatorSummary';
import { SettingField } from '@/components/settings/SettingField';
import { TestAlertItem } from '@/components/settings/TestAlertItem';
import { TabScreen } from '@/components/shell/AppScreen';
import {
  ALERT_MODE_OPTIONS,
  TABLE_TYPE_OPTIONS,
  TEMP_UNIT_OPTIONS,
  TIME_ZONE_OPTIONS,
} from '@/constants/options';
import { SETTINGS } from '@/constants/settings';
import { LABELS } from '@/constants/terms';
import { ListCard } from '@/src/ui/Card';
import { ListItem } from '@/src/ui/ListItem';

export default function SettingsScreen() {
  return (
    <TabScreen title={SETTINGS.title}>
      <AuthorityField />
      <SettingField
        settingKey="tableType"
        label={LABELS.tableType}
        options={TABLE_TYPE_OPTIONS}
        hint={SETTINGS.tableTypeHint}
      />
      <SettingField
        settingKey="alertMode"
        label={SETTINGS.alerts}
        options={ALERT_MODE_OPTIONS}
        hint={SETTINGS.alertsHint}
      />
      <TestAlertItem />
      <SettingField settingKey="timeZone" label={SETTINGS.timeZone} options={TIME_ZONE_OPTIONS} />
      <SettingField settingKey="tempUnit" label={LABELS.unit} options={TEMP_UNIT_OPTIONS} />
      <OperatorSummary />
      <DataSummary />
      <ListCard>
        <ListItem icon="info" title={SETTINGS.about} onPress={() => router.navigate('/about')} />
        <ClearHistoryItem />
      </ListCard>
    </TabScreen>
  );
}
