/** The parts of a screen or sheet that scroll, so that neither the keyboard nor large text hides anything. */
import { createContext, type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  TextInput,
  type View,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme';

/** Room under a field for its hint or error, and for the button that follows it. */
const BENEATH = 120;
/** Room over a field for its label. */
const ABOVE = 28;

/** How often the form has been submitted. Each try makes its errors appear again. */
export const FormTries = createContext(0);

/** What an error calls as it appears. */
export const RevealError = createContext<((error: View) => void) | undefined>(undefined);

/** Scrolls to a form's first error, and back to the field in use once the keyboard has taken its room. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  function reveal() {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const bottomInView = top + height - view.current.height;
      const y = Math.max(bottomInView, Math.min(bottomInView + BENEATH, top - ABOVE));
      if (y > view.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  const [revealError] = useState(() => {
    let busy = false;
    return (error: View) => {
      // A browser's scroll view takes no `innerViewRef`.
      const within = content.current ?? scroller.current?.getInnerViewNode();
      if (busy || !within) return;
      busy = true;
      setTimeout(() => (busy = false));
      error.measureLayout(within, (_x, top, _width, height) => {
        const inView = top >= view.current.top && top + height <= view.current.top + view.current.height;
        if (!inView) scroller.current?.scrollTo({ y: top - view.current.height / 2, animated: false });
      });
    };
  });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', reveal);
    return () => listener.remove();
  });

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onFocus={reveal}
      {...props}
    >
      <RevealError value={revealError}>{children}</RevealError>
    </ScrollView>
  );
}

/** Stays in view under the body. It takes no more than `maxHeight`, and scrolls beyond that. */
export function Footer({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.footer, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
