import type { JournalEntry, Show } from '@music-social/core';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { useJournal } from '../../hooks/useJournal';
import { usePeople } from '../../hooks/usePeople';
import { asFailure } from '../../services/http';
import { journalApi } from '../../store/features/journal';
import { planWrite, selectUnsentPlans } from '../../store/features/plans';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { calendarDay } from '../../utils/placeTime';
import { AskSheet, ErrorText, PagedList, Skeleton, Text } from '../ui';
import { EntryCard } from './EntryCard';

interface TimelineProps extends ReturnType<typeof useJournal> {
  empty: ReactElement;
  onOpenShow(id: string): void;
  onOpenConnection(id: string): void;
}

const monthOf = (entry?: JournalEntry) => entry && format(calendarDay(entry.show.startsAt), 'MMMM yyyy');

export function Timeline({ query, entries, empty, onOpenShow, onOpenConnection }: TimelineProps) {
  const dispatch = useAppDispatch();
  const people = usePeople();
  const unsentPlans = useAppSelector(selectUnsentPlans);
  const [asking, setAsking] = useState<{ show: Show; visible: boolean }>();
  const [deleteEntry, { error, isLoading, reset }] = journalApi.useDeleteJournalEntryMutation();
  const close = () => setAsking(asking && { ...asking, visible: false });

  function ask(show: Show) {
    reset();
    setAsking({ show, visible: true });
  }

  async function confirm(show: Show) {
    // An entry that has not been sent yet is taken back in the queue, or it would return with the signal.
    if (unsentPlans.get(show.id)?.status === 'attended')
      void dispatch(planWrite.submit({ show, status: show.myStatus }));
    else if ((await deleteEntry(show.id)).error) return;
    close();
  }

  function openPerson(personId: string) {
    const connection = people.find(({ person }) => person.id === personId);
    if (connection) onOpenConnection(connection.id);
  }

  return (
    <>
      <PagedList
        query={query}
        data={entries}
        keyExtractor={({ show }) => show.id}
        skeleton={<Skeleton shape="card" count={3} />}
        empty={empty}
        renderItem={({ item, index }) => (
          <>
            {monthOf(item) !== monthOf(entries[index - 1]) && (
              <Text variant="caption" colour="muted" role="heading" style={styles.month}>
                {monthOf(item)}
              </Text>
            )}
            <EntryCard
              entry={item}
              onOpenShow={() => onOpenShow(item.show.id)}
              onOpenPerson={({ id }) => openPerson(id)}
              onDelete={() => ask(item.show)}
            />
          </>
        )}
      />
      <AskSheet
        visible={Boolean(asking?.visible)}
        title={`Delete ${asking?.show.artist} from your journal?`}
        message="You stay connected to the people you met there, and their journals don’t change."
        confirmTitle="Delete Entry"
        destructive
        busy={isLoading}
        onConfirm={() => asking && confirm(asking.show)}
        onClose={close}
      >
        <ErrorText>{error && asFailure(error).message}</ErrorText>
      </AskSheet>
    </>
  );
}

const styles = StyleSheet.create({ month: { paddingVertical: space.sm } });
