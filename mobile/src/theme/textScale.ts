import { type TextStyle, useWindowDimensions } from 'react-native';

/** The system's text size, where 1 is the usual. */
export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const enlarged = (_style: TextStyle, _scale: number): TextStyle | undefined => undefined;
