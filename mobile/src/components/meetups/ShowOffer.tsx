import type { Show } from '@music-social/core';
import { useNow } from '../../hooks/useNow';
import { dayLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { ShowThumb } from '../shows/ShowArt';
import { stateOf } from '../shows/ShowBadges';
import { Row, Section } from '../ui';

/** The show that you and your guest are both going to. Ticking it fills in the place and the times. */
export function ShowOffer({ show, taken, onToggle }: { show: Show; taken: boolean; onToggle(): void }) {
  const now = useNow();
  return (
    <Section title="You're both going">
      <Row
        title={`Meet at ${show.artist}`}
        details={[dotted(show.venueName, stateOf(show, now) ?? dayLabel(show.startsAt))]}
        leading={<ShowThumb artist={show.artist} />}
        checked={taken}
        onPress={onToggle}
      />
    </Section>
  );
}
