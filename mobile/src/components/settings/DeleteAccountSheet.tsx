import { DELETED_USER } from '@music-social/core';
import { useState } from 'react';
import { toast } from '../../services/toasts';
import { deleteAccount } from '../../store/features/settings';
import { useAppDispatch, useMe } from '../../store/hooks';
import { AskSheet, Field } from '../ui';

const FIRST = {
  title: 'Delete your account?',
  message: `Your profile, connections, notes, journal and posts are erased, and your code and tag stop working. Shows that you added stay, and so do your messages, as from "${DELETED_USER}".`,
  confirmTitle: 'Continue',
};

const LAST = {
  title: "This can't be undone",
  message: 'Nobody can bring your account back, or use your handle again.',
  confirmTitle: 'Delete Forever',
};

/** Asks twice. The second time takes the handle, so that a double tap cannot answer both. */
export function DeleteAccountSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const { id, handle } = useMe();
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function confirm() {
    if (typed === undefined) return setTyped('');
    if (typed.trim().toLowerCase().replace(/^@/, '') !== handle)
      return setProblem(`Type ${handle} to confirm.`);
    setBusy(true);
    const failure = await dispatch(deleteAccount(id));
    if (!failure) toast('Your account is deleted.');
    setProblem(failure?.message);
    setBusy(false);
  }

  function startOver() {
    setTyped(undefined);
    setProblem(undefined);
  }

  return (
    <AskSheet
      {...(typed === undefined ? FIRST : LAST)}
      visible={visible}
      cancelTitle="Keep My Account"
      destructive
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
      onHidden={startOver}
    >
      {typed !== undefined && (
        <Field
          label="Your handle"
          icon="at"
          hint={`Type ${handle} to confirm.`}
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          error={problem}
          onChangeText={setTyped}
        />
      )}
    </AskSheet>
  );
}
