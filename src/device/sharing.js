import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { AppError } from '../domain/AppError';

/** A shared file must outlive the share sheet, because the receiving app reads it later. */
const getDirectory = () => new Directory(Paths.cache, 'shared');

function prepareFile(fileName) {
  getDirectory().create({ idempotent: true });
  return new File(getDirectory(), fileName);
}

/** Neither platform reports whether the user cancelled the share sheet. */
export const sharing = {
  /** Shares a PNG of the mounted view, at the view's size in device pixels. */
  async shareView(viewRef, { title }) {
    const capturePath = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    const capture = new File(`file://${capturePath.replace(/^file:\/\//, '')}`);
    const file = prepareFile('stillbrook.png');
    await capture.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },

  async shareText({ fileName, text, title }) {
    if (Paths.availableDiskSpace < new TextEncoder().encode(text).length) {
      throw new AppError('storage_full', `${fileName} exceeds the available disk space.`);
    }
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
      dialogTitle: title,
    });
  },

  removeTemporaryFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
