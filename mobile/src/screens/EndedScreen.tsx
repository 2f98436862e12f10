/** People who are no longer connections, and can still be blocked or reported. */
import type { Person } from '@music-social/core';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { PartingSheet } from '../components/people/PartingSheet';
import { ReportSheet, type ReportTarget } from '../components/ReportSheet';
import { Avatar, EmptyState, IconButton, PagedList, Row, Screen } from '../components/ui';
import { useHiddenPeople } from '../hooks/usePeople';
import { itemsOf } from '../store/api';
import { settingsApi } from '../store/features/settings';

export function EndedScreen({ onBack }: { onBack(): void }) {
  const query = settingsApi.useEndedInfiniteQuery();
  const hidden = useHiddenPeople();
  const [blocking, setBlocking] = useState<Person>();
  const [reported, setReported] = useState<ReportTarget>();
  return (
    <Screen
      title="Recently ended"
      subtitle="You can block or report them for 90 days."
      onBack={onBack}
      scroll={false}
      busy={query.isFetching}
    >
      <PagedList
        query={query}
        data={itemsOf(query.currentData).filter(({ person }) => !hidden.has(person.id))}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item: { person, endedAt } }) => (
          <Row
            title={person.displayName}
            details={[`Ended ${format(endedAt, 'd MMM')}`]}
            leading={<Avatar person={person} />}
            action={
              <>
                <IconButton
                  icon="flag-outline"
                  colour="secondary"
                  label={`Report ${person.displayName}`}
                  onPress={() => setReported({ subject: 'member', id: person.id })}
                />
                <IconButton
                  icon="ban-outline"
                  colour="danger"
                  label={`Block ${person.displayName}`}
                  onPress={() => setBlocking(person)}
                />
              </>
            }
          />
        )}
        empty={<EmptyState icon="people-outline" message="No connections have ended lately." />}
      />
      <PartingSheet action={blocking && 'block'} person={blocking} onClose={() => setBlocking(undefined)} />
      <ReportSheet target={reported} onClose={() => setReported(undefined)} />
    </Screen>
  );
}
