import { i18n } from '../../i18n.js';

/** Any file can be picked, since a PDF with no extension has no MIME type; its signature is checked instead. */
export function pickAnyFile({ filePicker }) {
  return filePicker.pickDocument({ mimeTypes: ['*/*'] });
}

/** Returns the ActionSheet actions that take or choose one photo and pass it to `onPick`. */
export function createImageActions({ filePicker }, onPick) {
  async function takePhoto() {
    const file = await filePicker.takePhoto();
    if (file) await onPick(file);
  }

  async function choosePhoto() {
    const [file] = await filePicker.pickImages({ maxCount: 1 });
    if (file) await onPick(file);
  }

  return [
    { icon: 'camera-outline', label: i18n.t('products:photo.take'), onPress: takePhoto },
    { icon: 'image-outline', label: i18n.t('products:photo.choose'), onPress: choosePhoto },
  ];
}
