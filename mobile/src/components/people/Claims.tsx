import type { Claim } from '@music-social/core';
import { useHiddenPeople } from '../../hooks/usePeople';
import { asFailure } from '../../services/http';
import { itemsOf } from '../../store/api';
import { visitorsApi } from '../../store/features/visitors';
import { showLine } from '../../utils/showLine';
import { Avatar, Button, Card, Column, ErrorText, Inline, Text } from '../ui';

// Answering one brings the next, so that they never bury the list below.
const SHOWN_AT_ONCE = 2;

interface ClaimsProps {
  onConnected(connectionId: string): void;
}

function ClaimCard({ claim: { id, person, show }, onConnected }: ClaimsProps & { claim: Claim }) {
  const [finish, finishing] = visitorsApi.useFinishClaimMutation();
  const [dismiss, dismissing] = visitorsApi.useDismissClaimMutation();
  const error = finishing.error ?? dismissing.error;

  async function connect() {
    const { data } = await finish(id);
    if (data) onConnected(data.id);
  }

  return (
    <Card tone="accentTint">
      <Inline gap="md">
        <Avatar person={person} />
        <Column gap="xs" grow>
          <Text variant="label">Did you meet {person.displayName}?</Text>
          <Text variant="small" colour="secondary">
            Your email was left on @{person.handle}’s page.{show && `\n${showLine(show)}`}
          </Text>
        </Column>
      </Inline>
      <ErrorText>{error && asFailure(error).message}</ErrorText>
      <Inline wrap>
        <Button
          title="Finish Connecting"
          label={`Finish Connecting with ${person.displayName}`}
          size="small"
          busy={finishing.isLoading}
          onPress={connect}
        />
        <Button
          title="Dismiss"
          label={`Dismiss ${person.displayName}`}
          look="bare"
          size="small"
          busy={dismissing.isLoading}
          onPress={() => dismiss(id)}
        />
      </Inline>
    </Card>
  );
}

/** People on whose public page this member's address was left. */
export function Claims(props: ClaimsProps) {
  const { data } = visitorsApi.endpoints.claims.useInfiniteQueryState();
  const hidden = useHiddenPeople();
  return itemsOf(data)
    .filter(({ person }) => !hidden.has(person.id))
    .slice(0, SHOWN_AT_ONCE)
    .map((claim) => <ClaimCard key={claim.id} claim={claim} {...props} />);
}
