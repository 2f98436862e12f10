import { addListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { partingChosen } from '../../store/features/parting';
import { tagApi } from '../../store/features/tag';
import { useAppDispatch } from '../../store/hooks';
import { AskSheet } from '../ui';

// iOS shows one sheet at a time, so the one that asked must have left.
const SHEET_LEAVES_MS = 600;

/** After a removal or a block, offers to replace the tag whose link that person may have kept. */
export function TagOffer({ onOpenTag }: { onOpenTag(): void }) {
  const dispatch = useAppDispatch();
  const hasTag = Boolean(tagApi.useMyTagQuery().data?.tag);
  const [offer, setOffer] = useState({ name: '', visible: false });
  const close = () => setOffer({ ...offer, visible: false });

  useEffect(() => {
    if (!hasTag) return undefined;
    const stopListening = dispatch(
      addListener({
        actionCreator: partingChosen,
        async effect({ payload }, { delay }) {
          await delay(SHEET_LEAVES_MS);
          setOffer({ name: payload.person.displayName, visible: true });
        },
      }),
    );
    return () => stopListening({ cancelActive: true });
  }, [dispatch, hasTag]);

  return (
    <AskSheet
      visible={offer.visible}
      title="Replace your tag?"
      message={`If ${offer.name} has tapped your tag, they could keep its link and use it from another account. Replacing the tag stops the old link working.`}
      confirmTitle="Replace Tag"
      cancelTitle="Not Now"
      onConfirm={() => {
        close();
        onOpenTag();
      }}
      onClose={close}
    />
  );
}
