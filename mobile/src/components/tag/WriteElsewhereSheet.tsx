/** For a browser or a phone with no NFC: the link to write with another tool. */
import { tagLink } from '@music-social/core';
import { useState } from 'react';
import { serverUrl } from '../../services/adapters/serverUrl';
import { accountApi } from '../../store/features/account';
import { newTagId, tagApi, tagErrorMessage } from '../../store/features/tag';
import { AskSheet, Text } from '../ui';
import { CopyableLink } from './CopyableLink';

interface WriteElsewhereSheetProps {
  visible: boolean;
  replacing: boolean;
  onLinked(): void;
  onClose(): void;
}

export function WriteElsewhereSheet({ visible, replacing, onLinked, onClose }: WriteElsewhereSheetProps) {
  // Outlasts a closed sheet, since the link may be on a tag by then.
  const [tagId, setTagId] = useState(newTagId);
  const { data: info } = accountApi.useServerInfoQuery();
  const [activate, { error, isLoading }] = tagApi.useActivateTagMutation();

  async function confirm() {
    if ((await activate(tagId)).error) return;
    setTagId(newTagId());
    onLinked();
  }

  return (
    <AskSheet
      visible={visible}
      title="Write this link to your tag"
      message="With any NFC writing app, save the link as a single URL record, then activate it here."
      confirmTitle="Activate Tag"
      busy={isLoading}
      onConfirm={confirm}
      onClose={onClose}
    >
      <CopyableLink url={tagLink(info?.publicUrl ?? serverUrl(), tagId)} />
      {replacing && (
        <Text variant="small" colour="secondary">
          Your old tag works until you activate this one.
        </Text>
      )}
      {error && (
        <Text role="alert" colour="danger">
          {tagErrorMessage(error)}
        </Text>
      )}
    </AskSheet>
  );
}
