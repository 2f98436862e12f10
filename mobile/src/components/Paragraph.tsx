import { Text } from './ui';

/** What a member wrote, aligned as its own script runs. Other text keeps to the left. */
export function Paragraph({ children }: { children: string }) {
  return <Text style={{ textAlign: 'auto' }}>{children}</Text>;
}
