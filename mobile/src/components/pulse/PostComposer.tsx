import { zodResolver } from '@hookform/resolvers/zod';
import {
  countCharacters,
  MAX_POST_LENGTH,
  NOT_YOUR_NEXT_SHOW,
  PostInput,
  type PostKind,
  showPhase,
} from '@music-social/core';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useKnownShows } from '../../hooks/useKnownShows';
import { useNow } from '../../hooks/useNow';
import { toast } from '../../services/toasts';
import { postWrite } from '../../store/features/pulse';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dayLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { Button, Chip, Column, ErrorText, FormField, Inline, Row, Text } from '../ui';

const KINDS: [PostKind, string][] = [
  ['text', 'Text'],
  ['listening', 'Listening'],
  ['next_show', 'Next show'],
];

export function PostComposer({ onOpenMine }: { onOpenMine(): void }) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const unsent = useAppSelector(postWrite.selectQueued).filter((item) => item.delayed || item.refusal).length;
  const plans = useKnownShows().filter(
    (show) =>
      (show.myStatus === 'going' || show.myStatus === 'interested') &&
      !show.cancelled &&
      showPhase(show, now) !== 'over',
  );
  const { control, handleSubmit, reset, setError, clearErrors } = useForm({
    resolver: zodResolver(PostInput),
    defaultValues: { kind: 'text', body: '' },
  });
  const kind = useController({ control, name: 'kind' }).field;
  const showId = useController({ control, name: 'showId' });
  const length = countCharacters(useWatch({ control, name: 'body' }) ?? '');

  const post = handleSubmit((input) => {
    const show = plans.find(({ id }) => input.kind === 'next_show' && id === input.showId) ?? null;
    // The chosen show may have left your plans since.
    if (input.kind === 'next_show' && !show) return setError('showId', { message: NOT_YOUR_NEXT_SHOW });
    reset();
    void dispatch(postWrite.submit({ input, show })).then(({ state }) => {
      if (state === 'sent') toast('Posted to your connections.');
      if (state === 'queued') toast('Your post will go when you have signal.', 'warning');
    });
  });

  return (
    <Column>
      <Inline wrap style={{ columnGap: 8, rowGap: 0 }}>
        {KINDS.map(([value, title]) => (
          <Chip
            key={value}
            title={title}
            selected={kind.value === value}
            onPress={() => {
              kind.onChange(value);
              clearErrors();
            }}
          />
        ))}
      </Inline>
      {kind.value === 'listening' && (
        <>
          <FormField control={control} name="artist" label="Artist" autoCapitalize="words" />
          <FormField control={control} name="track" label="Track (optional)" autoCapitalize="words" />
        </>
      )}
      {kind.value === 'next_show' && (
        <>
          {plans.length ? (
            <View role="radiogroup" aria-label="Your upcoming shows">
              {plans.map(({ id, artist, venueName, startsAt }) => (
                <Row
                  key={id}
                  role="radio"
                  title={artist}
                  details={[dotted(venueName, dayLabel(startsAt))]}
                  checked={showId.field.value === id}
                  onPress={() => showId.field.onChange(id)}
                />
              ))}
            </View>
          ) : (
            <Text colour="secondary">No plans yet. Mark a show as Going or Interested first.</Text>
          )}
          <ErrorText>{showId.fieldState.error?.message}</ErrorText>
        </>
      )}
      <FormField
        control={control}
        name="body"
        label="Your post"
        labelHidden
        multiline
        placeholder={kind.value === 'text' ? 'Tell your people something.' : 'Add a few words, if you like.'}
        hint={length > MAX_POST_LENGTH * 0.8 ? `${length} of ${MAX_POST_LENGTH}` : undefined}
        style={{ minHeight: 64 }}
      />
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Button
          title={dotted('Your Posts', unsent > 0 && `${unsent} not sent`)}
          look="bare"
          size="small"
          style={{ paddingHorizontal: 0 }}
          onPress={onOpenMine}
        />
        <Button title="Post" size="small" icon="arrow-up" onPress={post} />
      </Inline>
    </Column>
  );
}
