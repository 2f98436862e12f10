import { type Show, showPhase } from '@music-social/core';
import { STATUS_TITLES } from '../../store/features/plans';
import { Badge } from '../ui';

export const stateOf = (show: Show, now: number) =>
  show.cancelled ? 'Cancelled' : showPhase(show, now) === 'running' ? 'On now' : undefined;

export function StateBadge({ show, now }: { show: Show; now: number }) {
  const title = stateOf(show, now);
  if (!title) return null;
  return show.cancelled ? (
    <Badge title={title} colour="danger" />
  ) : (
    <Badge title={title} colour="live" icon="radio" />
  );
}

/** Meeting someone there marks a show attended while it is still on, which reads as Going. */
export const planOf = (show: Show, now: number) =>
  show.myStatus === 'attended' && showPhase(show, now) !== 'over' ? 'going' : show.myStatus;

export function PlanBadge({ status }: { status: Show['myStatus'] }) {
  if (!status) return null;
  return status === 'interested' ? (
    <Badge title={STATUS_TITLES[status]} icon="star" />
  ) : (
    <Badge title={STATUS_TITLES[status]} colour="accent" icon="checkmark" />
  );
}
