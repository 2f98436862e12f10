import { File, Paths } from 'expo-file-system';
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

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}
