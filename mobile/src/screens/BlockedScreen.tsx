import type { Person } from '@music-social/core';
import { Avatar, Button, EmptyState, PagedList, Row, Screen } from '../components/ui';
import { asFailure } from '../services/http';
import { toast } from '../services/toasts';
import { itemsOf } from '../store/api';
import { settingsApi } from '../store/features/settings';

export function BlockedScreen({ onBack }: { onBack(): void }) {
  const query = settingsApi.useBlockedInfiniteQuery();
  const [unblock, { isLoading, originalArgs }] = settingsApi.useUnblockMutation();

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
        data={itemsOf(query.currentData)}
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
        empty={<EmptyState icon="shield-checkmark-outline" message="You haven't blocked anyone." />}
      />
    </Screen>
  );
}
