import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../../hooks/useBackButton';
import { useTheme, WIDEST } from '../../theme';
import { SheetLayer, useCovered } from './layers';
import { WindowLayer } from './WindowLayer';

const IN_WINDOW = Platform.OS === 'ios';
const STILL = { from: { opacity: 1 }, to: { opacity: 1 } };

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** After it has left the screen. On iOS a system picker would open beneath it, so open one only from here. */
  onHidden?(): void;
  children: ReactNode;
}

/** Rises over the app and holds the focus until Escape, the back button or the screen reader's gesture closes it. */
export function Overlay({ visible, title, onClose, onHidden, children }: OverlayProps) {
  const { reducedMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // react-native-modal takes 0 for "unset", and knows nothing of reduced motion.
  const timing = reducedMotion ? 1 : 250;
  // A link can open another screen over this one, and the sheet then waits for its own to return.
  const covered = useCovered();
  const shown = visible && !covered;
  useBrowserBack(shown, onClose);
  const [onScreen, setOnScreen] = useState(shown);
  if (shown && !onScreen) setOnScreen(true);

  const modal = (
    <Modal
      isVisible={shown}
      coverScreen={!IN_WINDOW}
      aria-label={title}
      onBackButtonPress={onClose}
      onModalHide={() => {
        setOnScreen(false);
        if (!visible) onHidden?.();
      }}
      backdropOpacity={0.5}
      // A backdrop of our own keeps it out of the focus order; the Close button does its job there.
      customBackdrop={
        <View
          style={styles.backdrop}
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      }
      animationIn={reducedMotion ? STILL : 'slideInUp'}
      animationOut={reducedMotion ? STILL : 'slideOutDown'}
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      statusBarTranslucent
      style={styles.modal}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.content}>
        <SheetLayer>{children}</SheetLayer>
      </View>
    </Modal>
  );
  return IN_WINDOW ? onScreen && <WindowLayer>{modal}</WindowLayer> : modal;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: WIDEST, pointerEvents: 'box-none' },
});
