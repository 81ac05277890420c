import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/providers/runtime-context';
import { showToast } from '@/utils/toast';

interface AsyncAction<Parameters extends unknown[]> {
  run(...parameters: Parameters): void;
  isRunning: boolean;
}

/** When `action` rejects, logs the error under `operation` and shows `errorMessage` in a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  operation: string,
  action: (...parameters: Parameters) => Promise<unknown>,
  errorMessage?: string,
): AsyncAction<Parameters> {
  const { t } = useTranslation();
  const { logger } = useRuntime().device;
  const [runningCount, setRunningCount] = useState(0);

  async function runAction(parameters: Parameters) {
    setRunningCount((count) => count + 1);
    try {
      await action(...parameters);
    } catch (error) {
      logger.logError(operation, error);
      showToast('error', errorMessage ?? t('common.actionFailed'));
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  return { run: (...parameters) => void runAction(parameters), isRunning: runningCount > 0 };
}
