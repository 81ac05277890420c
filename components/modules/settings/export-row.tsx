import ExportSquare from 'iconsax-react-nativejs/dist/esm/ExportSquare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { RADII } from '@/config/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/hooks/use-theme';
import { useRuntime } from '@/providers/runtime-context';
import type { ExportProgress } from '@/types/services';
import { showToast } from '@/utils/toast';

const INITIAL_PROGRESS: ExportProgress = { exportedCount: 0, totalCount: 0 };

export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { history } = useRuntime().services;
  const [{ exportedCount, totalCount }, setProgress] = useState(INITIAL_PROGRESS);

  async function exportHistory() {
    setProgress(INITIAL_PROGRESS);
    const rowCount = await history.exportHistory(setProgress);
    if (rowCount === 0) showToast('error', t('settings.export.empty'));
  }

  const action = useAsyncAction('exportHistory', exportHistory, t('settings.export.failed'));
  const title = t('settings.export.title');
  if (!action.isRunning) return <ListRow icon={ExportSquare} title={title} onPress={action.run} />;

  const hasStarted = totalCount > 0;
  const percent = hasStarted ? Math.min(100, Math.round((100 * exportedCount) / totalCount)) : 0;
  return (
    <>
      <ListRow
        icon={ExportSquare}
        title={title}
        subtitle={
          hasStarted
            ? t('settings.export.progress', { exportedCount, totalCount })
            : t('settings.export.starting')
        }
      />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.primaryTint }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginBottom: 12, overflow: 'hidden', borderRadius: RADII.pill },
  bar: { flex: 1, borderRadius: RADII.pill },
});
