import type { Routes } from '../http/routes';
import { catchUpRoutes } from '../live/catchUp';
import { streamRoutes } from '../live/routes';
import { deletionPageRoutes } from './account/deletionPage';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { chatRoutes } from './chat/routes';
import { cityRoutes } from './cities/routes';
import { connectionRoutes } from './connections/routes';
import { linkRoutes } from './links/routes';
import { publicMeetupRoutes } from './meetups/publicRoutes';
import { meetupRoutes } from './meetups/routes';
import { moderationRoutes } from './moderation/routes';
import { photoRoutes } from './profiles/photoRoutes';
import { profileRoutes } from './profiles/routes';
import { pulseRoutes } from './pulse/routes';
import { showRoutes } from './shows/routes';
import { siteRoutes } from './site/routes';
import { visitorRoutes } from './visitors/routes';

export const FEATURES: Routes[] = [
  siteRoutes,
  authRoutes,
  cityRoutes,
  profileRoutes,
  photoRoutes,
  accountRoutes,
  deletionPageRoutes,
  connectionRoutes,
  visitorRoutes,
  linkRoutes,
  showRoutes,
  meetupRoutes,
  publicMeetupRoutes,
  chatRoutes,
  pulseRoutes,
  moderationRoutes,
  streamRoutes,
  catchUpRoutes,
];
