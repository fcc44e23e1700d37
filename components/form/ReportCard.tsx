import { StyleSheet, View } from 'react-native';
import { describeReading, openReasonText, REPORT } from '@/constants/report';
import { useDeviceMinute } from '@/hooks/clock/useNow';
import type { FormController } from '@/hooks/form/formController';
import { clearWeather, oatOf } from '@/src/domain/form/weatherEdits';
import { proposeSky } from '@/src/domain/metar/propose';
import { reportAge, type Report } from '@/src/domain/metar/report';
import { Card } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { IconButton } from '@/src/ui/IconButton';
import { Column, Row } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { SPACING } from '@/src/ui/tokens';

interface ReportCardProps {
  report: Report;
  controller: FormController;
  onEdit: () => void;
}

export function ReportCard({ report, controller, onEdit }: ReportCardProps) {
  const { form, dataSet, editForm } = controller;
  const now = useDeviceMinute();
  const oat = oatOf(form).value;
  const openReason = proposeSky(report, oat, dataSet.snowVisibility).open;
  const removeReport = () => editForm(clearWeather);
  return (
    <Card>
      <View style={styles.header}>
        <Row gap="none">
          <Text variant="bodyStrong" fill>
            {REPORT.heading(report.station, reportAge(report, now))}
          </Text>
          <TextButton label={REPORT.edit} accessibilityLabel={REPORT.editLabel} onPress={onEdit} />
          <IconButton accessibilityLabel={REPORT.remove} icon="close" onPress={removeReport} />
        </Row>
      </View>
      <Column>
        <Text variant="caption" color="muted">
          {describeReading(report)}
        </Text>
        {openReason && (
          <Hint emphasized icon="warning" message={openReasonText(openReason, report, oat)} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the card's padding.
  header: { marginTop: -SPACING.md, marginRight: -SPACING.md, marginBottom: -SPACING.sm },
});
