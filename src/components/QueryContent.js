import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessageState } from './MessageState';
import { SkeletonCards } from './Skeleton';

/** Renders `children(query.data)`, the `skeleton` while loading, or an error state with retry. */
export function QueryContent({ query, skeleton = <SkeletonCards />, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return (
    <MessageState title={t('common.loadFailed.title')} message={t('common.loadFailed.message')}>
      <Button label={t('common.retry')} variant="secondary" onPress={query.refetch} />
    </MessageState>
  );
}
