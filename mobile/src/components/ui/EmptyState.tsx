import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Names the absence, then the next step. */
  message: string;
  /** Something went wrong, so the message is spoken as it appears. */
  failed?: boolean;
  action?: { title: string; onPress(): unknown };
}

export function EmptyState({ icon, message, failed, action }: EmptyStateProps) {
  const { colours } = useTheme();
  return (
    <Column gap="md" style={styles.centre}>
      <View style={[styles.disc, { backgroundColor: colours[failed ? 'dangerTint' : 'accentTint'] }]}>
        <Icon name={icon} size={36} colour={failed ? 'danger' : 'accent'} />
      </View>
      <Text colour="secondary" centred aria-live="polite" role={failed ? 'alert' : undefined}>
        {message}
      </Text>
      {action && <Button look="outlined" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  centre: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
});
