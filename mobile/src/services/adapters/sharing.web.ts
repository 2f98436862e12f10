import * as Clipboard from 'expo-clipboard';
import { toast } from '../toasts';
import type * as Native from './sharing';

export const shareLink: typeof Native.shareLink = async (url) => {
  if (await Clipboard.setStringAsync(url)) toast('Link copied.');
  else toast(`Couldn't copy the link: ${url}`, 'danger');
};

export const shareFile: typeof Native.shareFile = async ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};

export const eraseSharedFiles: typeof Native.eraseSharedFiles = () => undefined;
