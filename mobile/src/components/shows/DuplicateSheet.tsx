import type { DuplicateShow, Show } from '@music-social/core';
import { useNow } from '../../hooks/useNow';
import { Button, Sheet, Text } from '../ui';
import { ShowCard } from './ShowCard';

interface DuplicateSheetProps {
  visible: boolean;
  duplicate: DuplicateShow;
  useTitle: string;
  onUse(show: Show): void;
  onDistinct(): void;
  onClose(): void;
}

export function DuplicateSheet({
  visible,
  duplicate,
  useTitle,
  onUse,
  onDistinct,
  onClose,
}: DuplicateSheetProps) {
  const now = useNow();
  const { existing, canBeDistinct } = duplicate;
  const footer = (
    <>
      <Button title={useTitle} onPress={() => onUse(existing)} />
      {canBeDistinct && <Button title="It's a Different Show" look="outlined" onPress={onDistinct} />}
    </>
  );
  return (
    <Sheet visible={visible} title="That show is already listed" footer={footer} onClose={onClose}>
      <ShowCard show={existing} now={now} onPress={() => onUse(existing)} />
      {!canBeDistinct && (
        <Text variant="small" colour="secondary">
          If yours is another set, give it its own start or stage.
        </Text>
      )}
    </Sheet>
  );
}
