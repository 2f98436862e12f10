/** Every bottom sheet, over react-native-modal. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Inline } from './layout';
import { SheetGrip } from './SheetGrip';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** After it has left the screen. On iOS, open another sheet or a system picker only from here. */
  onHidden?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, onHidden, footer, children }: SheetProps) {
  const { colours, reducedMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The library takes 0 for "unset", and knows nothing of reduced motion.
  const timing = reducedMotion ? 1 : 250;
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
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
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.dock, { paddingTop: top + space.lg }]}
      >
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colours.sheet, paddingBottom: bottom + space.sm }]}
        >
          <SheetGrip onClose={onClose}>
            <Inline style={styles.header}>
              <Text variant="subheading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" colour="secondary" onPress={onClose} />
            </Inline>
          </SheetGrip>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  dock: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: { paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1, minWidth: 0 },
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
