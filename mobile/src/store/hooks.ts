import type { Me } from '@music-social/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The member, for screens behind onboarding. A screen on its way out after sign-out keeps the last value. */
export function useMe(): Me {
  const me = useAppSelector((state) => state.session.me);
  const [first] = useState(me);
  const known = me ?? first;
  if (!known) throw new Error('This screen needs a member.');
  return known;
}
