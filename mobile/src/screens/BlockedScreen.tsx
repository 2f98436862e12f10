import type { Person } from '@music-social/core';
import { Avatar, Button, EmptyState, PagedList, Row, Screen } from '../components/ui';
import { asFailure } from '../services/http';
import { toast } from '../services/toasts';
import { itemsOf } from '../store/api';
import { partingWrite } from '../store/features/parting';
import { settingsApi } from '../store/features/settings';
import { useAppSelector } from '../store/hooks';

export function BlockedScreen({ onBack }: { onBack(): void }) {
  const query = settingsApi.useBlockedInfiniteQuery();
  const [unblock, { isLoading, originalArgs }] = settingsApi.useUnblockMutation();
  const blocked = itemsOf(query.currentData);
  const queued = useAppSelector(partingWrite.selectQueued)
    .filter(({ payload, refusal }) => payload.action === 'block' && !refusal)
    .map(({ payload }) => payload.person)
    .filter(({ id }) => !blocked.some(({ person }) => person.id === id));

  async function letBack({ id, displayName }: Person) {
    const { error } = await unblock(id);
    if (error) toast(asFailure(error).message, 'danger');
    else toast(`Unblocked ${displayName}.`);
  }

  return (
    <Screen
      title="Blocked people"
      subtitle="Unblocking restores your connection."
      onBack={onBack}
      scroll={false}
      busy={query.isFetching}
    >
      <PagedList
        query={query}
        data={blocked}
        ListHeaderComponent={
          <>
            {queued.map(({ id, displayName }) => (
              <Row
                key={id}
                title={displayName}
                details={['Hidden on this phone. The block is sent when you have signal.']}
                leading={<Avatar person={{ displayName, photoUrl: null }} />}
              />
            ))}
          </>
        }
        keyExtractor={({ person }) => person.id}
        renderItem={({ item: { person } }) => (
          <Row
            title={person.displayName}
            details={[`@${person.handle}`]}
            leading={<Avatar person={person} />}
            action={
              <Button
                title="Unblock"
                label={`Unblock ${person.displayName}`}
                look="outlined"
                size="small"
                busy={isLoading && originalArgs === person.id}
                onPress={() => letBack(person)}
              />
            }
          />
        )}
        empty={
          queued.length ? null : (
            <EmptyState
              icon="shield-checkmark-outline"
              message="You haven't blocked anyone. You can do that from a connection's page."
            />
          )
        }
      />
    </Screen>
  );
}
