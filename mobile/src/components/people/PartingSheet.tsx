import { useState } from 'react';
import { toast } from '../../services/toasts';
import { type Parting, partWith } from '../../store/features/parting';
import { useAppDispatch } from '../../store/hooks';
import { AskSheet } from '../ui';

const WORDS = {
  remove: {
    verb: 'Remove',
    done: 'Removed',
    message:
      "Your chat is deleted and their posts leave your Pulse. Your journal keeps the shows. They aren't told, and only a fresh scan reconnects you.",
  },
  block: {
    verb: 'Block',
    done: 'Blocked',
    message:
      "You vanish from each other's lists, Pulse, chat and meetups, and they can't connect with you. They aren't told. You can unblock them in Settings.",
  },
};

interface PartingSheetProps extends Partial<Parting> {
  onClose(): void;
  /** Follows `onClose` when the member went through with it. */
  onDone?(): void;
}

/** Asks before removing or blocking someone. It is open while `action` is set. */
export function PartingSheet({ action, person, connectionId, onClose, onDone }: PartingSheetProps) {
  const dispatch = useAppDispatch();
  // The words stay while the sheet slides away.
  const [shown, setShown] = useState({ action, name: person?.displayName });
  if (action && person && (action !== shown.action || person.displayName !== shown.name))
    setShown({ action, name: person.displayName });
  const { verb, done, message } = WORDS[shown.action ?? 'block'];

  function confirm() {
    if (!action || !person) return;
    dispatch(partWith({ action, person: { id: person.id, displayName: person.displayName }, connectionId }));
    toast(`${done} ${person.displayName}.`);
    onClose();
    onDone?.();
  }

  return (
    <AskSheet
      visible={Boolean(action && person)}
      title={`${verb} ${shown.name}?`}
      message={message}
      confirmTitle={verb}
      destructive
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
