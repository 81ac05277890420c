import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';

interface FailureScreenProps {
  cause: 'databaseError' | 'renderError';
  isRetrying?: boolean;
  onRetry(): void;
}

export function FailureScreen({ cause, isRetrying, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Danger}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), isLoading: isRetrying, onPress: onRetry }}
      />
    </Screen>
  );
}
