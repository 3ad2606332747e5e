import { useTranslation } from 'react-i18next';

import { useCatalogSync } from '../hooks/useCatalog';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { SkeletonCards } from './Skeleton';

/** Stands in for content that is not cached: a skeleton during a sync, then a message with retry. */
export function CatalogPending({ skeleton = <SkeletonCards />, ...messageProps }) {
  const { t } = useTranslation();
  const { isSyncing, requestSync } = useCatalogSync();
  if (isSyncing) return skeleton;
  return (
    <MessageState {...messageProps}>
      <Button label={t('common.retry')} variant="secondary" onPress={requestSync} />
    </MessageState>
  );
}
