import { useEffect } from 'react';
import { nfc } from '../services/adapters/nfc';
import { toast } from '../services/toasts';
import { openTappedTag, tagErrorMessage } from '../store/features/tag';
import { useAppDispatch } from '../store/hooks';
import { useNfcState } from './useNfcState';

/** While active, a tap on someone's tag opens it with no button press, on phones that allow that. */
export function useTagListener(active: boolean): void {
  const dispatch = useAppDispatch();
  const listening = useNfcState() === 'on' && nfc.canListen && active;
  useEffect(() => {
    if (!listening) return undefined;
    return nfc.listen((tag) => {
      try {
        dispatch(openTappedTag(tag));
      } catch (error) {
        toast(tagErrorMessage(error), 'warning');
      }
    });
  }, [listening, dispatch]);
}
