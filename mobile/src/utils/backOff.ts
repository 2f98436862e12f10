import { SECOND } from '@music-social/core';

/** Doubles from a second to half a minute. The jitter spreads out a crowd whose signal returns together. */
export const backOff = (failures: number) =>
  Math.min(30 * SECOND, SECOND * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
