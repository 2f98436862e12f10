import type { Person } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { usePeople } from '../../hooks/usePeople';
import { matchesAny } from '../../hooks/usePeopleSearch';
import { Avatar, Column, ErrorText, Row, SearchField, Text } from '../ui';

const LISTED = 8;
/** Hundreds of your people can be going to a festival. */
const LISTED_WITH_REASON = 30;

interface GuestChooserProps {
  chosen: string[];
  /** Offered first, such as those going to the show. */
  suggested?: { person: Person; reason?: string }[];
  /** Already invited. */
  without?: string[];
  error?: string;
  onChange(chosen: string[]): void;
}

export function GuestChooser({ chosen, suggested = [], without = [], error, onChange }: GuestChooserProps) {
  const [search, setSearch] = useState('');
  const offers: typeof suggested = [...suggested, ...usePeople().map(({ person }) => ({ person }))];
  const seen = new Set(without);
  const everyone = offers.filter(({ person }) => !seen.has(person.id) && seen.add(person.id));
  const matching = everyone.filter(({ person }) =>
    matchesAny([person.displayName, person.handle], search.trim()),
  );
  const shown = matching.filter(
    ({ person, reason }, index) =>
      index < (reason ? LISTED_WITH_REASON : LISTED) || chosen.includes(person.id),
  );
  return (
    <Column>
      {everyone.length > LISTED && (
        <SearchField label="Search your people" value={search} onChangeText={setSearch} />
      )}
      <View>
        {shown.map(({ person, reason }) => {
          const checked = chosen.includes(person.id);
          return (
            <Row
              key={person.id}
              title={person.displayName}
              details={[reason ?? `@${person.handle}`]}
              leading={<Avatar person={person} size={36} />}
              checked={checked}
              onPress={() =>
                onChange(checked ? chosen.filter((id) => id !== person.id) : [...chosen, person.id])
              }
            />
          );
        })}
      </View>
      {shown.length < matching.length && (
        <Text variant="small" colour="muted">{`Search to find ${matching.length - shown.length} more.`}</Text>
      )}
      {!matching.length && (
        <Text variant="small" colour="secondary">
          {everyone.length
            ? 'Nobody by that name. Try another.'
            : 'Nobody left to invite. You can share the link with anyone.'}
        </Text>
      )}
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}
