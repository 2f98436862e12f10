import type { WaitingVisitor } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { matchesAny } from '../../hooks/usePeopleSearch';
import { itemsOf } from '../../store/api';
import { visitorNoteWrite, visitorsApi } from '../../store/features/visitors';
import { useAppSelector } from '../../store/hooks';
import { showLine } from '../../utils/showLine';
import { Avatar, Badge, Button, Row, Section } from '../ui';
import { VisitorSheet } from './VisitorSheet';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

/** People who left their details on your page and have not joined yet. */
export function WaitingVisitors({ search }: { search: string }) {
  const { data } = visitorsApi.endpoints.visitors.useInfiniteQueryState();
  const unsentNotes = useAppSelector(visitorNoteWrite.selectQueued);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [sheet, setSheet] = useState<{ visitor: WaitingVisitor; visible: boolean }>();

  const visitors = itemsOf(data).map((visitor) => {
    const unsent = unsentNotes.find(({ payload, refusal }) => !refusal && payload.visitorId === visitor.id);
    return unsent ? { ...visitor, note: unsent.payload.text } : visitor;
  });
  const matching = visitors.filter(({ name, show }) => matchesAny([name, show?.artist], search));

  return (
    <>
      {matching.length > 0 && (
        <Section title="Waiting to join">
          <View>
            {matching.slice(0, shown).map((visitor) => {
              const { id, name, email, show, note, kept } = visitor;
              const details = [show ? showLine(show) : email, note];
              return (
                <Row
                  key={id}
                  leading={<Avatar person={{ displayName: name, photoUrl: null }} />}
                  title={name}
                  details={details}
                  label={[name, kept ? 'waiting to join' : 'keep?', ...details].filter(Boolean).join(', ')}
                  trailing={
                    !kept && (
                      <View>
                        <Badge title="Keep?" colour="accent" />
                      </View>
                    )
                  }
                  onPress={() => setSheet({ visitor, visible: true })}
                />
              );
            })}
          </View>
          {matching.length > shown && (
            <Button
              title={`Show More (${matching.length - shown})`}
              look="bare"
              size="small"
              onPress={() => setShown(shown + SHOWN_PER_TAP)}
            />
          )}
        </Section>
      )}
      {sheet && (
        <VisitorSheet
          key={sheet.visitor.id}
          visitor={visitors.find(({ id }) => id === sheet.visitor.id) ?? sheet.visitor}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}
