import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { ShareSheet } from './ShareSheet';

/** `kind` is `verse`, `devotional`, `meditation` or `exercise`. */
export function ShareButton({ kind, content, variant }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`share.titles.${kind}`);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={title}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet title={title} content={content} onClose={() => setIsOpen(false)} />}
    </>
  );
}
