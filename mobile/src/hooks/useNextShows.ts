import { type Show, showPhase } from '@music-social/core';
import { isCounted } from '../store/features/plans';
import { useKnownShows } from './useKnownShows';
import { useNow } from './useNow';

/** The next show that you are going to, and the next at which that connection is among the faces. */
export function useNextShows(personId?: string): { mine?: Show; together?: Show } {
  const now = useNow();
  const plans = useKnownShows().filter(
    (show) => isCounted(show.myStatus) && !show.cancelled && showPhase(show, now) !== 'over',
  );
  return { mine: plans[0], together: plans.find(({ faces }) => faces.some(({ id }) => id === personId)) };
}
