import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from './scales';

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** True once text can be drawn: in Inter, or in the system's font if Inter failed to load. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.regular]: face(Inter_400Regular),
    [FONTS.medium]: face(Inter_500Medium),
    [FONTS.semibold]: face(Inter_600SemiBold),
    [FONTS.bold]: face(Inter_700Bold),
  });
  // A browser redraws its text when a font arrives. A phone does not.
  return Platform.OS === 'web' || loaded || Boolean(error);
}
