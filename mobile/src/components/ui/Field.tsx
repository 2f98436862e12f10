import { type ReactNode, type Ref, use, useCallback, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, radius, useTheme } from '../../theme';
import { enlarged } from '../../theme/textScale';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Press } from './Press';
import { FormTries, RevealError } from './scrolling';
import { Text } from './Text';

const SHORT_PLACEHOLDER = 12;

/** An error beside its field or form, spoken and scrolled to when it appears. */
export function ErrorText({ children }: { children?: string }) {
  const reveal = use(RevealError);
  const tries = use(FormTries);
  const appear = useCallback((view: View | null) => void (view && reveal?.(view)), [reveal]);
  return children ? (
    <View key={tries} ref={appear} collapsable={false}>
      <Text variant="small" colour="danger" role="alert">
        {children}
      </Text>
    </View>
  ) : null;
}

export interface FieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder or icon already explains the field. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  placeholder,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const { colours, scheme, textScale, largeText } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = colours[error ? 'danger' : focused ? 'accent' : 'border'];
  // A placeholder cannot wrap or scroll, so with large text a long one gives way to the label.
  const cutOff = largeText && (placeholder?.length ?? 0) > SHORT_PLACEHOLDER;
  const look = StyleSheet.flatten([
    styles.input,
    props.multiline && styles.multiline,
    { color: colours.text },
    style,
  ]);
  return (
    <Column gap="xs">
      {(!labelHidden || cutOff) && (
        <Text variant="smallLabel" colour="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colours.field, borderColor, outlineColor: borderColor },
          focused && styles.focused,
        ]}
      >
        {icon && <Icon name={icon} colour="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          placeholder={cutOff ? undefined : placeholder}
          placeholderTextColor={colours.muted}
          cursorColor={colours.accent}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[look, enlarged(look, textScale)]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <ErrorText>{error}</ErrorText>
      {!error && hint ? (
        <Text variant="small" colour="muted" aria-live="polite">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function SearchField(props: FieldProps) {
  const { largeText } = useTheme();
  return (
    <Field
      labelHidden
      icon="search"
      placeholder={largeText ? 'Search' : props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      {...props}
    />
  );
}

interface ChoiceFieldProps {
  label: string;
  value?: string;
  placeholder: string;
  icon?: IconName;
  error?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function ChoiceField({ label, value, placeholder, icon, error, onPress }: ChoiceFieldProps) {
  const { colours } = useTheme();
  return (
    <Column gap="xs">
      <Text variant="smallLabel" colour="secondary" aria-hidden>
        {label}
      </Text>
      <Press
        label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor: colours.field, borderColor: colours[error ? 'danger' : 'border'] },
        ]}
      >
        {icon && <Icon name={icon} colour="muted" />}
        <Text colour={value ? 'text' : 'muted'} style={styles.choice}>
          {value || placeholder}
        </Text>
      </Press>
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  // Thicker as well as coloured, so that the focus shows on a field with an error too.
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  // The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  trailing: { marginLeft: -10, marginRight: -12 },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
  choice: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
