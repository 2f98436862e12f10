import type { Show } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { itemsOf } from '../../store/api';
import { selectUnsentPlans, withUnsentPlan } from '../../store/features/plans';
import { showsApi } from '../../store/features/shows';
import { useAppSelector } from '../../store/hooks';
import { placeTimeLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { Button, Row, Section } from '../ui';
import { PlanBadge, planOf } from './ShowBadges';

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
  const now = useNow();
  const [limit, setLimit] = useState(AT_FIRST);
  const query = showsApi.useShowsInfiniteQuery({ venue: venueId, night });
  const unsent = useAppSelector(selectUnsentPlans);
  const shows = itemsOf(query.currentData).filter(({ id }) => id !== exceptId);
  if (!shows.length) return null;

  function showMore() {
    setLimit(limit + STEP);
    if (query.hasNextPage) void query.fetchNextPage();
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
                <PlanBadge status={planOf(withUnsentPlan(show, unsent), now)} />
              </View>
            }
            onPress={() => onOpen(show)}
          />
        ))}
      </View>
      {(shows.length > limit || query.hasNextPage) && (
        <Button title="More Sets" look="bare" busy={query.isFetchingNextPage} onPress={showMore} />
      )}
    </Section>
  );
}
