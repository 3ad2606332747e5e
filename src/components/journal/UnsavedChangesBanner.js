import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';

/** Says that a restored draft differs from its entry, and offers to discard the difference. */
export function UnsavedChangesBanner({ onRevert }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        icon="create-outline"
        message={t('journal.editor.restored')}
        actionLabel={t('journal.editor.revert.button')}
        onAction={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('journal.editor.revert.title')}
          message={t('journal.editor.revert.message')}
          confirmLabel={t('journal.editor.revert.action')}
          onConfirm={onRevert}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
