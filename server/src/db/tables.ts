import type { AccountTables } from '../features/account/tables';
import type { AuthTables } from '../features/auth/tables';
import type { ChatTables } from '../features/chat/tables';
import type { ConnectionTables } from '../features/connections/tables';
import type { MeetupTables } from '../features/meetups/tables';
import type { ModerationTables } from '../features/moderation/tables';
import type { ProfileTables } from '../features/profiles/tables';
import type { PulseTables } from '../features/pulse/tables';
import type { ShowTables } from '../features/shows/tables';
import type { VisitorTables } from '../features/visitors/tables';

export type Tables = AuthTables &
  ProfileTables &
  AccountTables &
  ShowTables &
  ConnectionTables &
  VisitorTables &
  MeetupTables &
  ChatTables &
  PulseTables &
  ModerationTables;
