import type { Person } from '@music-social/core';
import { useState } from 'react';
import { ReportSheet, type ReportTarget } from '../components/ReportSheet';
import { Avatar, Button, EmptyState, IconButton, PagedList, Row, Screen } from '../components/ui';
import { asFailure } from '../services/http';
import { toast } from '../services/toasts';
import { itemsOf } from '../store/api';
import { partingWrite } from '../store/features/parting';
import { settingsApi } from '../store/features/settings';
import { useAppSelector } from '../store/hooks';

export function BlockedScreen({ onBack }: { onBack(): void }) {
  const query = settingsApi.useBlockedInfiniteQuery();
  const [unblock, { isLoading, originalArgs }] = settingsApi.useUnblockMutation();
  const [reported, setReported] = useState<ReportTarget>();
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
      subtitle="They can't message or connect with you."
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
              <>
                <IconButton
                  icon="flag-outline"
                  colour="secondary"
                  label={`Report ${person.displayName}`}
                  onPress={() => setReported({ subject: 'member', id: person.id })}
                />
                <Button
                  title="Unblock"
                  label={`Unblock ${person.displayName}`}
                  look="outlined"
                  size="small"
                  busy={isLoading && originalArgs === person.id}
                  onPress={() => letBack(person)}
                />
              </>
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
      <ReportSheet target={reported} onClose={() => setReported(undefined)} />
    </Screen>
  );
}
