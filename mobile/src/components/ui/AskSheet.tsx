import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface AskSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): unknown;
  onClose(): void;
  onHidden?(): void;
  children?: ReactNode;
}

/** Asks before something that is hard to undo. */
export function AskSheet({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  destructive,
  busy,
  onConfirm,
  children,
  ...sheet
}: AskSheetProps) {
  const footer = (
    <>
      <Button
        title={confirmTitle}
        look={destructive ? 'destructive' : 'filled'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button title={cancelTitle} look="bare" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      <Text colour="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
