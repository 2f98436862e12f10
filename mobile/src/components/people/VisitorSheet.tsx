import type { WaitingVisitor } from '@music-social/core';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { asFailure } from '../../services/http';
import { visitorNoteWrite, visitorsApi } from '../../store/features/visitors';
import { useAppDispatch } from '../../store/hooks';
import { showLine } from '../../utils/showLine';
import { Button, Card, Column, ErrorText, Inline, Text } from '../ui';
import { NoteSheet } from './NoteSheet';

interface VisitorSheetProps {
  visitor: WaitingVisitor;
  visible: boolean;
  onClose(): void;
}

export function VisitorSheet({ visitor, visible, onClose }: VisitorSheetProps) {
  const { id, name, email, show, note, kept, expiresAt } = visitor;
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);
  const [keep, keeping] = visitorsApi.useKeepVisitorMutation();
  const [erase, erasing] = visitorsApi.useDeleteVisitorMutation();
  const error = erasing.error ?? keeping.error;

  async function confirmDelete() {
    if (!(await erase(id)).error) onClose();
  }

  return (
    <NoteSheet
      visible={visible}
      title={name}
      note={note ?? ''}
      onSave={(text) => dispatch(visitorNoteWrite.submit({ visitorId: id, name, text }))}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text selectable>{email}</Text>
        {show && (
          <Text variant="small" colour="secondary">
            {showLine(show)}
          </Text>
        )}
      </Column>
      {confirming ? (
        <Card tone="dangerTint">
          <Text variant="small">
            Delete their details and your note? They won’t be connected to you when they join.
          </Text>
          <Inline wrap>
            <Button
              title="Delete Visitor"
              look="destructive"
              size="small"
              busy={erasing.isLoading}
              onPress={confirmDelete}
            />
            <Button title="Cancel" look="bare" size="small" onPress={() => setConfirming(false)} />
          </Inline>
        </Card>
      ) : (
        <Card>
          <Text variant="small" colour="secondary" aria-live="polite">
            {kept
              ? `You’ll be connected if they join with this email by ${format(expiresAt, 'd MMM yyyy')}.`
              : 'They came without a live code or tag. Keep them if you met, and you’ll be connected when they join.'}
          </Text>
          <Inline wrap>
            {!kept && (
              <Button
                title="Keep"
                look="outlined"
                size="small"
                busy={keeping.isLoading}
                onPress={() => keep(id)}
              />
            )}
            <Button
              title="Delete"
              icon="trash-outline"
              look="bareDestructive"
              size="small"
              style={kept && { paddingLeft: 0 }}
              onPress={() => setConfirming(true)}
            />
          </Inline>
        </Card>
      )}
      <ErrorText>{error && asFailure(error).message}</ErrorText>
    </NoteSheet>
  );
}
