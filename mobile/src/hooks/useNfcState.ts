import { useEffect, useState } from 'react';
import { nfc } from '../services/adapters/nfc';
import type { NfcState } from '../services/adapters/nfcTypes';

/** Undefined until the phone has answered. */
export function useNfcState(): NfcState | undefined {
  const [state, setState] = useState<NfcState>();
  useEffect(() => nfc.watchState(setState), []);
  return state;
}
