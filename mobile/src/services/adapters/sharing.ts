import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

const APPLE_TYPES = { 'application/json': 'public.json', 'text/calendar': 'com.apple.ical.ics' };

export interface SharedFile {
  name: string;
  mimeType: keyof typeof APPLE_TYPES;
  text: string;
}

/** Opens the share sheet. Only iOS takes a link as such; Android takes it as text. */
export async function shareLink(url: string, title?: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
}

// Android's other app may read the file after the sheet has closed, so it stays until the account leaves.
const sharedFiles = () => new Directory(Paths.cache, 'shared');

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(sharedFiles(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

export function eraseSharedFiles(): void {
  const folder = sharedFiles();
  if (folder.exists) folder.delete();
}
