import { canMeetAt, type Show, showPhase } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useKnownShows } from '../../hooks/useKnownShows';
import { useNow } from '../../hooks/useNow';
import { itemsOf } from '../../store/api';
import { showsApi } from '../../store/features/shows';
import { placeTimeLabel } from '../../utils/placeTime';
import { matchesSearch } from '../../utils/showList';
import { Column, Row, SearchField, Text } from '../ui';
import { ShowThumb } from './ShowArt';

const MAX_CHOICES = 8;

interface ShowChooserProps {
  selectedId?: string | null;
  onChoose(show: Show | null): void;
  /** Where two people met: past shows too, and none that is more than 12 hours ahead. */
  forMeeting?: boolean;
}

/** Offers the shows on the phone at once, and the server's as they arrive. */
export function ShowChooser({ selectedId, onChoose, forMeeting }: ShowChooserProps) {
  const now = useNow();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const coming = showsApi.useShowsInfiniteQuery(q ? { q } : skipToken);
  const past = showsApi.useShowsInfiniteQuery(forMeeting ? { q, past: true } : skipToken);
  const all = [...itemsOf(coming.currentData), ...itemsOf(past.currentData), ...useKnownShows()];

  const isOver = (show: Show) => showPhase(show, now) === 'over';
  const fits = (show: Show) => !show.cancelled && (forMeeting ? canMeetAt(show, now) : !isOver(show));
  const gap = (show: Show) => Math.abs(Date.parse(show.startsAt) - now);
  const ranked = [...new Map(all.map((show) => [show.id, show])).values()]
    .filter((show) => (fits(show) || show.id === selectedId) && matchesSearch(show, text.trim()))
    .sort(
      (a, b) =>
        Number(isOver(a)) - Number(isOver(b)) || Number(!a.myStatus) - Number(!b.myStatus) || gap(a) - gap(b),
    );
  const choices = ranked.filter((show, index) => index < MAX_CHOICES || show.id === selectedId);
  const searching = coming.isFetching || past.isFetching || text.trim() !== (q ?? '');
  const note =
    ranked.length > choices.length
      ? 'Search to find more.'
      : coming.isError || past.isError
        ? 'Only shows saved on this phone are listed.'
        : !choices.length && (searching ? 'Looking…' : 'No shows found.');

  return (
    <Column>
      <SearchField label="Find a show" value={text} onChangeText={setText} />
      <View role="radiogroup" aria-label="Show">
        {choices.map((show) => (
          <Row
            key={show.id}
            role="radio"
            leading={<ShowThumb artist={show.artist} />}
            title={show.artist}
            details={[show.venueName, placeTimeLabel(show)]}
            checked={show.id === selectedId}
            onPress={() => onChoose(show)}
          />
        ))}
        <Row role="radio" title="No show" checked={!selectedId} onPress={() => onChoose(null)} />
      </View>
      {note ? (
        <Text variant="small" colour="muted" aria-live="polite">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
