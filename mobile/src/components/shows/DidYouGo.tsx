import { awaitsAttendance } from '@music-social/core';
import { useKnownShows } from '../../hooks/useKnownShows';
import { toast } from '../../services/toasts';
import { planWrite } from '../../store/features/plans';
import { useAppDispatch } from '../../store/hooks';
import { dayLabel } from '../../utils/placeTime';
import { dotted, isolated } from '../../utils/words';
import { Button, Card, Column, Inline, Text } from '../ui';

/** Asks about one finished show at a time, the latest first. */
export function DidYouGo({ now }: { now: number }) {
  const dispatch = useAppDispatch();
  const show = useKnownShows().findLast((known) => awaitsAttendance(known, now));
  if (!show) return null;

  const confirm = async () => {
    const { state } = await dispatch(planWrite.submit({ show, status: 'attended' }));
    if (state === 'sent') toast(`${isolated(show.artist)} is in your journal.`);
  };

  return (
    <Card tone="accentTint" featured>
      <Column gap="xs">
        <Text variant="subheading">{`Did you go to ${show.artist}?`}</Text>
        <Text variant="small" colour="secondary">
          {dotted(show.venueName, dayLabel(show.startsAt))}
        </Text>
      </Column>
      <Inline wrap>
        <Button title="I Went" size="small" icon="checkmark" onPress={confirm} />
        <Button
          title="Didn't Go"
          size="small"
          look="bare"
          onPress={() => dispatch(planWrite.submit({ show, status: null }))}
        />
      </Inline>
    </Card>
  );
}
