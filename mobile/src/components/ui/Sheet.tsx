/** Every bottom sheet. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Overlay, type OverlayProps } from './Overlay';
import { Footer, FormScroll } from './scrolling';
import { SheetGrip } from './SheetGrip';
import { BAR_GROWTH, Title } from './Title';

interface SheetProps extends OverlayProps {
  footer?: ReactNode;
  /** Full height, so that a search field stays put while its results come and go. */
  tall?: boolean;
}

export function Sheet({ footer, tall, children, ...overlay }: SheetProps) {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, whose room is kept already.
        keyboardVerticalOffset={-bottom}
        style={[styles.dock, { paddingTop: top + space.lg }]}
      >
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            { backgroundColor: colours.sheet, paddingBottom: bottom + space.sm },
          ]}
        >
          <SheetGrip onClose={overlay.onClose}>
            <Inline style={styles.header}>
              <Title variant="subheading" maxFontSizeMultiplier={BAR_GROWTH} style={styles.title}>
                {overlay.title}
              </Title>
              <IconButton icon="close" label="Close" colour="secondary" onPress={overlay.onClose} />
            </Inline>
          </SheetGrip>
          <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
          {footer ? <Footer style={{ maxHeight: height * 0.4 }}>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tall: { flexGrow: 1 },
  header: { paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1, minWidth: 0 },
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
