import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDownload } from '../../hooks/useDownloads';
import { TOUCH_TARGET } from '../../theme/metrics';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ProgressRing } from '../ProgressRing';

/** Starts, cancels, retries or removes a download, according to its state. */
export function DownloadButton({ meditation, isOnArtwork = false }) {
  const { t } = useTranslation();
  const { download, progress, requestDownload, removeDownload } = useDownload(meditation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { title } = meditation;

  const renderButton = (icon, labelKey, onPress) => (
    <IconButton
      icon={icon}
      label={t(`library.downloads.${labelKey}`, { title })}
      variant={isOnArtwork ? 'onArtwork' : 'plain'}
      onPress={onPress}
    />
  );

  function confirmRemoval() {
    setIsConfirming(false);
    removeDownload();
  }

  if (!download) return renderButton('download-outline', 'start', requestDownload);
  if (download.state === 'failed') return renderButton('refresh', 'retry', requestDownload);
  if (download.state !== 'done') {
    const ringColors = isOnArtwork ? {} : { color: 'accent', trackColor: 'skeleton' };
    return (
      <ProgressRing size={TOUCH_TARGET} strokeWidth={3} progress={progress} {...ringColors}>
        {renderButton('close', 'cancel', removeDownload)}
      </ProgressRing>
    );
  }
  return (
    <>
      {renderButton(isOnArtwork ? 'arrow-down-circle' : 'trash-outline', 'remove', () =>
        setIsConfirming(true),
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('library.downloads.confirm.title')}
          message={t('library.downloads.confirm.message', { title })}
          confirmLabel={t('library.downloads.confirm.action')}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
