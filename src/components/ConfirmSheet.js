import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

/** Asks before a destructive action. `children` are options shown above the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
