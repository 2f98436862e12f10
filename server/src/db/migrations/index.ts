import { accounts } from './001-accounts';
import { shows } from './002-shows';
import { connections } from './003-connections';
import { visitors } from './004-visitors';
import { meetups } from './005-meetups';
import { chat } from './006-chat';
import { pulse } from './007-pulse';
import { moderation } from './008-moderation';

/** Run in this order. A released migration never changes: add a new one. */
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-shows': shows,
  '003-connections': connections,
  '004-visitors': visitors,
  '005-meetups': meetups,
  '006-chat': chat,
  '007-pulse': pulse,
  '008-moderation': moderation,
};
