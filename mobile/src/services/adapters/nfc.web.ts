import { TagProblem } from '../tagProblems';
import type { NfcReader } from './nfcTypes';

const nothing = () => undefined;

export const nfc: NfcReader = {
  canListen: false,
  watchState(onChange) {
    onChange('missing');
    return nothing;
  },
  openSettings: nothing,
  withTag: () => Promise.reject(new TagProblem('noNfc')),
  listen: () => nothing,
};
