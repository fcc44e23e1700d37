import { StyleSheet, View } from 'react-native';
import { NOTICES } from '@/constants/app';
import { useAppNotices } from '@/hooks/shell/useAppNotices';
import { useDataSet } from '@/hooks/useSettings';
import { layoutStyles } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { SPACING } from '@/src/ui/tokens';

export function AppNotices() {
  const { hasSaveFailed, dismissSaveFailure, hasSeedFailed, applyUpdate } = useAppNotices();
  const { edition } = useDataSet();
  if (!hasSaveFailed && !hasSeedFailed && !applyUpdate) return null;
  return (
    <View style={[layoutStyles.contentColumn, styles.notices]}>
      {hasSaveFailed && (
        <Notice announce message={NOTICES.saveFailed} onDismiss={dismissSaveFailure} />
      )}
      {hasSeedFailed && <Notice message={NOTICES.seedFailed(edition.season)} />}
      {applyUpdate && (
        <Notice
          icon="info"
          message={NOTICES.updateReady}
          action={{ label: NOTICES.update, onPress: applyUpdate }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
