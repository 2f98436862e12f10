import type { City } from '@music-social/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType, FunctionComponent } from 'react';

export type TabName = 'Shows' | 'Pulse' | 'Connect' | 'People' | 'Journal';

export type StackParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Unsent: undefined;

  Scan: undefined;

  Tag: undefined;

  /** `justMet` opens it on the celebration. */
  Connection: { id: string; justMet?: boolean };
  PastShow: undefined;

  Show: { id: string };
  /** `editId` corrects a show; `attended` adds a past one for the journal. */
  AddShow: { editId?: string; attended?: boolean; city?: City } | undefined;

  Meetup: { id: string } | { slug: string };
  PlanMeetup: { showId?: string; personId?: string; editId?: string };

  Chat: { connectionId: string };
  MyPosts: undefined;

  Settings: undefined;
  EditProfile: undefined;
  Blocked: undefined;
  Ended: undefined;
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** A tab reaches the stack's screens through the same calls. */
export interface TabProps {
  navigation: Pick<RouteProps<'Tabs'>['navigation'], 'navigate' | 'dispatch'>;
}

/** What a feature adds to the navigator. Its routes turn navigation into the callbacks that screens take. */
export interface FeatureRoutes {
  tabs?: Partial<Record<TabName, FunctionComponent<TabProps>>>;
  /** Slide in from the right. */
  details?: { [Name in keyof StackParams]?: ComponentType<RouteProps<Name>> };
  /** Rise from the bottom. */
  tasks?: FeatureRoutes['details'];
  /** Mounted once for a signed-in member, whichever screen is in front: sheets, notices and prefetching. */
  Companion?: ComponentType<TabProps>;
}
