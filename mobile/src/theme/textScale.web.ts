/** react-native-web sets text in pixels, which the browser's text size does not reach. We apply it as a phone would. */
import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

const USUAL_SIZE = 16;

const read = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

/** No event tells of a new text size, but a box of one rem changes with it. */
function watch(onChange: () => void) {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.cssText = 'position: fixed; width: 1rem';
  const observer = new ResizeObserver(onChange);
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export const useSystemTextScale = () => useSyncExternalStore(watch, read);

export const enlarged = ({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle | undefined => ({
  fontSize: fontSize && fontSize * scale,
  lineHeight: lineHeight && lineHeight * scale,
});
