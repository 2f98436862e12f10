/** The Connect tab's line about NFC: how your tag stands, and how to tap theirs. */
import type { MyTag } from '@music-social/core';
import { useState } from 'react';
import { useNfcState } from '../../hooks/useNfcState';
import { nfc } from '../../services/adapters/nfc';
import { TagProblem } from '../../services/tagProblems';
import { toast } from '../../services/toasts';
import { openTappedTag, tagApi, tagErrorMessage } from '../../store/features/tag';
import { useAppDispatch } from '../../store/hooks';
import { Button, Card, Column, Icon, Inline, Text } from '../ui';
import { TagDisc } from './TagDisc';

function describe(mine: MyTag | undefined) {
  if (!mine) return ['Your tag', 'Order, link or test it'];
  if (!mine.tag) return ['Order or Link a Tag', 'Connect with a tap'];
  return mine.tag.paused
    ? ['Your tag is paused', 'Taps connect no one for now']
    : ['Your tag is active', 'A tap connects you'];
}

function TapButton() {
  const dispatch = useAppDispatch();
  const [reading, setReading] = useState(false);
  function read() {
    setReading(true);
    void nfc
      .withTag(async (tag) => dispatch(openTappedTag(tag)))
      .catch((error) => {
        if (!(error instanceof TagProblem && error.kind === 'cancelled'))
          toast(tagErrorMessage(error), 'warning');
      })
      .finally(() => setReading(false));
  }
  return <Button title="Tap a Tag" look="outlined" icon="radio-outline" busy={reading} onPress={read} />;
}

export function TagStatus({ onOpen }: { onOpen(): void }) {
  const { data } = tagApi.useMyTagQuery();
  const nfcState = useNfcState();
  const [title, detail] = describe(data);
  return (
    <Column>
      {nfcState === 'on' && !nfc.canListen && <TapButton />}
      {nfcState === 'on' && nfc.canListen && (
        <Text variant="small" colour="secondary" centred>
          Or hold their tag to the back of your phone.
        </Text>
      )}
      {nfcState === 'off' && (
        <Button title="Turn On NFC to Tap Tags" look="bare" icon="radio-outline" onPress={nfc.openSettings} />
      )}
      <Card label={`${title}, ${detail}`} onPress={onOpen} style={{ padding: 14 }}>
        <Inline>
          <TagDisc size={40} lit={data?.tag?.paused === false} />
          <Column grow style={{ gap: 0 }}>
            <Text variant="label">{title}</Text>
            <Text variant="small" colour="secondary">
              {detail}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} colour="muted" />
        </Inline>
      </Card>
    </Column>
  );
}
