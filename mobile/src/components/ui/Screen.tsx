/** The frame of every screen: safe areas, a header, room for the keyboard, and a body that scrolls. */
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import { IconButton, Spinner } from './Button';
import { Footer, FormScroll, FormTries } from './scrolling';
import { Text } from './Text';
import { BAR_GROWTH, Title, Untitled } from './Title';

/** What the navigator adds to the screens inside it. */
export const ScreenFrame = createContext<{ inTabs?: boolean; headerAction?: ReactNode; banner?: ReactNode }>(
  {},
);

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A detail screen: a chevron and a small title. */
  onBack?(): void;
  /** A task that rose from the bottom: a close icon. */
  onClose?(): void;
  actions?: ReactNode;
  /** A spinner in the header, while cached data is being refreshed. */
  busy?: boolean;
  /** False when the body is a list or a map, which brings its own scrolling and gutters. */
  scroll?: boolean;
  /** A long form's submit count, so that each refused try leads back to the first error. */
  tries?: number;
  /** Stays in view under the body, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  busy,
  scroll = true,
  tries = 0,
  footer,
  children,
}: ScreenProps) {
  const { colours } = useTheme();
  const { inTabs, headerAction, banner } = use(ScreenFrame);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const variant = onBack ? 'label' : onClose ? 'subheading' : 'title';
  const insets = {
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose room is kept already.
      keyboardVerticalOffset={-insets.paddingBottom}
      style={[styles.fill, { backgroundColor: colours.page }]}
    >
      <View style={[styles.fill, insets]}>
        {banner}
        {title === undefined ? (
          <Untitled />
        ) : (
          <View
            style={[
              styles.header,
              variant === 'title' && styles.largeHeader,
              Boolean(subtitle) && styles.twoLines,
            ]}
          >
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
            {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
            <View style={styles.fill}>
              <Title variant={variant} maxFontSizeMultiplier={variant === 'title' ? undefined : BAR_GROWTH}>
                {title}
              </Title>
              {subtitle ? (
                <Text variant="small" colour="secondary" maxFontSizeMultiplier={BAR_GROWTH}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {busy && <Spinner label="Refreshing" />}
            {actions}
            {headerAction}
          </View>
        )}
        {scroll ? (
          <FormScroll contentContainerStyle={styles.body}>
            <FormTries value={tries}>{children}</FormTries>
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer style={[styles.footer, { borderColor: colours.divider }]}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  twoLines: { paddingTop: space.sm },
  largeHeader: {
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  body: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: { maxHeight: '50%', borderTopWidth: StyleSheet.hairlineWidth },
});
