import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useRuntime } from '@/providers/runtime-context';
import { showToast } from '@/utils/toast';

/** The preview loops, so it also stops on blur, in the background and when an alarm starts. */
export function useSoundPreview() {
  const { t } = useTranslation();
  const { device, services } = useRuntime();
  const navigation = useNavigation();
  const [previewUri, setPreviewUri] = useState<string | null>(null);

  const reportFailure = useEffectEvent((failedUri: string, error: unknown) => {
    device.logger.logError('previewSound', error);
    showToast('error', t('sources.sound.previewFailed'));
    if (previewUri === failedUri) setPreviewUri(null);
  });

  useEffect(() => {
    if (previewUri === null) return;
    const stopPreview = () => setPreviewUri(null);

    device.soundPreview.play(previewUri).catch((error) => reportFailure(previewUri, error));
    const unsubscribeFromBlur = navigation.addListener('blur', stopPreview);
    const appStateSubscription = AppState.addEventListener('change', stopPreview);
    const unsubscribeFromStore = services.store.subscribe((state, previousState) => {
      if (state.soundingAlarms.length > previousState.soundingAlarms.length) stopPreview();
    });

    return () => {
      unsubscribeFromBlur();
      appStateSubscription.remove();
      unsubscribeFromStore();
      device.soundPreview.stop();
    };
  }, [device, navigation, previewUri, services]);

  return { previewUri, setPreviewUri };
}
