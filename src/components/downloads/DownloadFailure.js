import { useTranslation } from 'react-i18next';

import { useDownload } from '../../hooks/useDownloads';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../Banner';

/** Says why the meditation's download failed. It renders nothing in any other state. */
export function DownloadFailure({ meditationId }) {
  const { t } = useTranslation();
  const { download, removeDownload } = useDownload(meditationId);
  if (download?.state !== 'failed') return null;
  return (
    <Banner
      message={describeError({ code: download.errorCode })}
      actionLabel={t('library.downloads.dismiss')}
      onAction={removeDownload}
    />
  );
}
