import type { Person } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useHiddenPeople, usePeople } from '../../hooks/usePeople';
import { Avatar, Button, Icon, Row, Section, Text } from '../ui';

const AT_FIRST = 5;
const STEP = 50;

interface ConnectionsGoingProps {
  people: Person[];
  over: boolean;
  onOpenConnection(id: string): void;
}

export function ConnectionsGoing({ people: listed, over, onOpenConnection }: ConnectionsGoingProps) {
  const hidden = useHiddenPeople();
  const people = listed.filter(({ id }) => !hidden.has(id));
  const [limit, setLimit] = useState(AT_FIRST);
  const connectionIds = new Map(usePeople().map(({ id, person }) => [person.id, id]));
  const title = over ? 'Connections who went' : 'Connections going';
  return (
    <View role="group" aria-label={title}>
      <Section title={title}>
        <View>
          {people.slice(0, limit).map((person) => {
            const id = connectionIds.get(person.id);
            return (
              <Row
                key={person.id}
                leading={<Avatar person={person} />}
                title={person.displayName}
                details={[`@${person.handle}`]}
                trailing={id && <Icon name="chevron-forward" size={16} colour="muted" />}
                onPress={id ? () => onOpenConnection(id) : undefined}
              />
            );
          })}
          {!people.length && (
            <Text colour="secondary">
              {over ? 'None of your people went.' : 'None of your people yet. Connect with someone there.'}
            </Text>
          )}
        </View>
        {people.length > limit && (
          <Button
            title={`${people.length - limit} More`}
            look="bare"
            onPress={() => setLimit(limit + STEP)}
          />
        )}
      </Section>
    </View>
  );
}
