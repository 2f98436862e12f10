import createIconSet from '@expo/vector-icons/createIconSet';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import regular from '../../trimmed/Inter_400Regular.ttf';
import medium from '../../trimmed/Inter_500Medium.ttf';
import semibold from '../../trimmed/Inter_600SemiBold.ttf';
import bold from '../../trimmed/Inter_700Bold.ttf';
import codePoints from '../../trimmed/Ionicons.json';
import ionicons from '../../trimmed/Ionicons.ttf';
import { FONTS } from './scales';

export const Glyph = createIconSet(codePoints, 'ionicons', ionicons);

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** True once text can be drawn: in Inter, or in the system's font if Inter failed to load. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.regular]: face(regular),
    [FONTS.medium]: face(medium),
    [FONTS.semibold]: face(semibold),
    [FONTS.bold]: face(bold),
    ...Glyph.font,
  });
  // A browser redraws its text when a font arrives. A phone does not.
  return Platform.OS === 'web' || loaded || Boolean(error);
}
