import type { Tag } from '@music-social/core';
import type { TagStep } from '../../hooks/useTagSession';
import { Card, Column, Icon, Inline, Text } from '../ui';
import { TagDisc } from './TagDisc';

function describe(tag: Tag | null, waiting: boolean) {
  if (waiting)
    return [
      'Hold your tag to the phone',
      'If it is already there, lift it and bring it back. Then keep it still.',
    ];
  if (!tag)
    return [
      'Connect with a tap',
      'Put your link on a sticker or a wristband. It works even when your phone is dead.',
    ];
  return tag.paused
    ? ['Your tag is paused', 'A tap shows nothing and connects no one until you resume it.']
    : ['Your tag is active', 'Anyone who taps it can connect with you. You always see who did.'];
}

/** How your tag stands, and how the last thing that you did with it went. */
export function TagHero({ tag, step }: { tag: Tag | null; step: TagStep }) {
  const waiting = step.name === 'waiting';
  const failed = step.name === 'failed';
  const [title, detail] = describe(tag, waiting);
  const message = 'message' in step ? step.message : undefined;

  return (
    <Column gap="md">
      <Column style={{ alignItems: 'center' }}>
        <TagDisc
          size={96}
          rings={2}
          lit={waiting || tag?.paused === false}
          icon={tag?.paused && !waiting ? 'pause' : undefined}
        />
        <Text variant="heading" centred aria-live="polite">
          {title}
        </Text>
        <Text colour="secondary" centred>
          {detail}
        </Text>
      </Column>
      {message && (
        <Card tone={failed ? 'dangerTint' : 'accentTint'}>
          <Inline>
            <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} colour={failed ? 'danger' : 'accent'} />
            <Text role="alert">{message}</Text>
          </Inline>
        </Card>
      )}
    </Column>
  );
}
