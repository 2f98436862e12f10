/** Anyone can type anyone's email, so a joiner sees whom signing up will connect them with. */
import { useState } from 'react';
import { useEveryPage } from '../../hooks/useEveryPage';
import { asFailure } from '../../services/http';
import { itemsOf } from '../../store/api';
import { visitorsApi } from '../../store/features/visitors';
import { showLine } from '../../utils/showLine';
import { Avatar, Row, Section, Text } from '../ui';

export function useClaimChoices() {
  const query = visitorsApi.useClaimsInfiniteQuery();
  useEveryPage(query);
  const [dismiss] = visitorsApi.useDismissClaimMutation();
  const [unticked, setUnticked] = useState<string[]>([]);
  const [settling, setSettling] = useState(false);
  const claims = itemsOf(query.data);

  const toggle = (id: string) =>
    setUnticked(unticked.includes(id) ? unticked.filter((other) => other !== id) : [...unticked, id]);

  async function dropUnticked() {
    const { data, error } = await query.refetch();
    if (error) return asFailure(error).message;
    const seen = new Set(claims.map(({ id }) => id));
    if (itemsOf(data).some(({ id }) => !seen.has(id)))
      return 'Someone new is waiting to connect. Check the list, then finish.';
    for (const id of unticked.filter((other) => seen.has(other))) {
      const dropped = await dismiss(id);
      if (dropped.error) return asFailure(dropped.error).message;
    }
    return undefined;
  }

  /** Deletes the unticked claims. Resolves to the reason, if sign-up must not go on yet. */
  function settle(): Promise<string | undefined> {
    setSettling(true);
    return dropUnticked().finally(() => setSettling(false));
  }

  const ticked = claims.filter(({ id }) => !unticked.includes(id)).length;
  return { claims, ticked, unticked, toggle, settle, settling };
}

export function ClaimChoices({ claims, unticked, toggle }: ReturnType<typeof useClaimChoices>) {
  if (!claims.length) return null;
  return (
    <Section title="Waiting to connect">
      <Text variant="small" colour="secondary">
        Your email was left on their pages. Untick anyone you didn’t meet.
      </Text>
      {claims.map(({ id, person, show }) => (
        <Row
          key={id}
          leading={<Avatar person={person} />}
          title={person.displayName}
          details={[`@${person.handle}`, show && showLine(show)]}
          checked={!unticked.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Section>
  );
}
