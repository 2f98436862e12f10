import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askBeforeUnload } from '../services/adapters/backButton';
import { AskSheet } from './ui';

/** Asks before a form with unsaved text is left. Once `exit` is set, it stands aside and calls it. */
export function LeaveGuard({ unsaved, exit }: { unsaved: boolean; exit?: () => void }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const guarding = unsaved && !exit;
  usePreventRemove(guarding, ({ data }) => setHeld(data.action));
  useEffect(() => (guarding ? askBeforeUnload() : undefined), [guarding]);
  useEffect(() => void exit?.(), [exit]);
  return (
    <AskSheet
      visible={Boolean(held)}
      title="Discard this?"
      message="What you entered hasn't been saved."
      confirmTitle="Discard"
      cancelTitle="Keep Editing"
      destructive
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(undefined)}
    />
  );
}
