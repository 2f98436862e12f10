import { nightOf, shiftDate, type Show } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { itemsOf } from '../../store/api';
import { selectUnsentPlans, withUnsentPlan } from '../../store/features/plans';
import { showsApi } from '../../store/features/shows';
import { useAppSelector } from '../../store/hooks';
import { placeTimeLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { Button, Row, Section } from '../ui';
import { PlanBadge } from './ShowBadges';

const AT_FIRST = 4;
const STEP = 30;

interface SameNightProps {
  title: string;
  venueId: string;
  /** The date on which the night begins. */
  night: string;
  exceptId?: string;
  onOpen(show: Show): void;
}

/** A venue's shows from one morning to the next. Nothing when there are none. */
export function SameNight({ title, venueId, night, exceptId, onOpen }: SameNightProps) {
  const [limit, setLimit] = useState(AT_FIRST);
  const query = showsApi.useShowsInfiniteQuery({ venue: venueId, from: night, to: shiftDate(night, 1) });
  const unsent = useAppSelector(selectUnsentPlans);
  const loaded = itemsOf(query.currentData);
  const begun = loaded.filter(({ startsAt }) => nightOf(startsAt) <= night);
  const shows = begun.filter(
    ({ id, startsAt, endsAt }) => id !== exceptId && nightOf(endsAt ?? startsAt) >= night,
  );
  const moreOnServer = query.hasNextPage && begun.length === loaded.length;
  if (!shows.length && !moreOnServer) return null;

  function showMore() {
    setLimit(limit + STEP);
    if (moreOnServer) void query.fetchNextPage();
  }

  return (
    <Section title={title}>
      <View>
        {shows.slice(0, limit).map((show) => (
          <Row
            key={show.id}
            title={show.artist}
            details={[dotted(placeTimeLabel(show), show.stage, show.cancelled && 'Cancelled')]}
            trailing={
              <View>
                <PlanBadge status={withUnsentPlan(show, unsent).myStatus} />
              </View>
            }
            onPress={() => onOpen(show)}
          />
        ))}
      </View>
      {(shows.length > limit || moreOnServer) && (
        <Button title="More Sets" look="bare" busy={query.isFetchingNextPage} onPress={showMore} />
      )}
    </Section>
  );
}
