import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ClosedChats } from '../components/chat/ClosedChats';
import { Claims } from '../components/people/Claims';
import { PersonRow } from '../components/people/PersonRow';
import { WaitingVisitors } from '../components/people/WaitingVisitors';
import { Column, EmptyState, PagedList, Screen, SearchField, Text } from '../components/ui';
import { usePeopleSearch } from '../hooks/usePeopleSearch';
import { space } from '../theme';
import { counted } from '../utils/words';

interface PeopleScreenProps {
  onOpen(connectionId: string, justMet?: boolean): void;
  onOpenChat(connectionId: string): void;
  onConnect(): void;
}

export function PeopleScreen({ onOpen, onOpenChat, onConnect }: PeopleScreenProps) {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const { query, people, partial } = usePeopleSearch(search);

  const header = (
    <Column gap="md" style={styles.header}>
      {!search && <Claims onConnected={(id) => onOpen(id, true)} />}
      <WaitingVisitors search={search} />
      {!search && <ClosedChats onOpen={onOpenChat} />}
      {people.length > 0 && (
        <Text variant="caption" colour="muted" role="heading" aria-live="polite">
          {counted(people.length, 'connection')}
        </Text>
      )}
    </Column>
  );
  const empty = search ? (
    <EmptyState
      icon="search"
      message={`No connection matches “${search}”.`}
      action={{ title: 'Clear Search', onPress: () => setTyped('') }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      message="No connections yet. Scan a code or tap a tag at your next show."
      action={{ title: 'Connect With Someone', onPress: onConnect }}
    />
  );

  return (
    <Screen title="People" scroll={false} busy={query.isFetching && people.length > 0}>
      <Column style={styles.search}>
        <SearchField
          label="Search by name or artist"
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          hint={partial ? 'Searching only what is saved on this phone.' : undefined}
        />
      </Column>
      <PagedList
        query={query}
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow row={item} onPress={() => onOpen(item.id)} />}
        ListHeaderComponent={header}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  header: { paddingTop: space.sm, paddingBottom: space.xs },
});
