import type { Show } from '@music-social/core';
import { useState } from 'react';
import { asFailure } from '../../services/http';
import { showsApi } from '../../store/features/shows';
import { AskSheet, Button, ErrorText } from '../ui';

const CANCEL = {
  button: 'Cancel Show',
  title: 'Mark this show cancelled?',
  message: 'It stays listed as cancelled, and everyone with it in their plans sees that.',
  confirmTitle: 'Mark Cancelled',
};
const RESTORE = {
  button: 'Restore Show',
  title: 'Is this show back on?',
  message: 'Everyone with it in their plans sees that it is going ahead.',
  confirmTitle: "It's Back On",
};

export function CancelShow({ show }: { show: Show }) {
  const [visible, setVisible] = useState(false);
  // Fixed as the sheet opens, so that its words don't flip while it leaves.
  const [cancelling, setCancelling] = useState(true);
  const [change, { isLoading, error, reset }] = showsApi.useChangeShowMutation();
  const { title, message, confirmTitle } = cancelling ? CANCEL : RESTORE;

  function ask() {
    reset();
    setCancelling(!show.cancelled);
    setVisible(true);
  }

  async function confirm() {
    const { data } = await change({ id: show.id, cancelled: cancelling });
    if (data) setVisible(false);
  }

  return (
    <>
      <Button
        title={(show.cancelled ? RESTORE : CANCEL).button}
        look={show.cancelled ? 'bare' : 'bareDestructive'}
        size="small"
        onPress={ask}
      />
      <AskSheet
        {...{ visible, title, message, confirmTitle }}
        cancelTitle="Leave It"
        destructive={cancelling}
        busy={isLoading}
        onConfirm={confirm}
        onClose={() => setVisible(false)}
      >
        <ErrorText>{error && asFailure(error).message}</ErrorText>
      </AskSheet>
    </>
  );
}
