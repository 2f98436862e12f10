import { StyleSheet } from 'react-native';
import { space } from '../../theme';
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
  return (
    <Column gap="md" style={styles.centre}>
      <Icon name={icon} size={36} colour="muted" />
      <Text colour="secondary" centred aria-live="polite" role={failed ? 'alert' : undefined}>
        {message}
      </Text>
      {action && <Button look="outlined" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.md },
});
