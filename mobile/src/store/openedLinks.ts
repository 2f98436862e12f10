import { parseLink } from '@music-social/core';
import { watchOpenedLinks } from '../services/adapters/openedLinks';
import { serverUrl } from '../services/adapters/serverUrl';
import { linkOpened } from './device';
import type { StoreAccess } from './types';

/** Start this once the saved state is back, which would otherwise replace the link. Others' links are dropped. */
export const keepOpenedLinks = ({ dispatch }: StoreAccess) =>
  watchOpenedLinks((url) => parseLink(url, serverUrl()) && dispatch(linkOpened(url)));
