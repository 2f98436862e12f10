import { deriveToken, profileLink } from '@music-social/core';
import { useAppSelector, useMe } from '../store/hooks';
import { useNow } from './useNow';

/** This minute's link, made on the phone. Undefined until the session's key has arrived once. */
export function useMyCode(): string | undefined {
  const { handle } = useMe();
  const key = useAppSelector((state) => state.secrets.connectKey);
  const now = useNow();
  return key ? profileLink(key.origin, handle, deriveToken(key, now)) : undefined;
}
