/** Connections' posts, and your own. */
import type { Page, Post, PostInput, ShowSummary } from '@music-social/core';
import { api, itemsOf } from '../api';
import { longList } from '../longList';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import type { StoreAccess } from '../types';
import { connectionEnded } from './parting';

type Feed = 'pulse' | 'myPosts';

export const pulseApi = api.injectEndpoints({
  endpoints: (build) => ({
    pulse: build.infiniteQuery<Page<Post>, void, string | null>({
      ...longList<Post, void>('/pulse'),
      providesTags: [{ type: 'Pulse', id: 'pulse' }],
    }),
    myPosts: build.infiniteQuery<Page<Post>, void, string | null>({
      ...longList<Post, void>('/me/posts'),
      providesTags: [{ type: 'Pulse', id: 'myPosts' }],
    }),
    deletePost: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/posts/${id}` }),
    }),
  }),
});

const refresh = (id: Feed) => api.util.invalidateTags([{ type: 'Pulse', id }]);

function changeFeed({ dispatch, getState }: StoreAccess, feed: Feed, change: (pages: Page<Post>[]) => void) {
  dispatch(pulseApi.util.updateQueryData(feed, undefined, ({ pages }) => change(pages)));
  // A reply on its way may be older than this change.
  if (pulseApi.endpoints[feed].select(undefined)(getState()).isLoading) dispatch(refresh(feed));
}

const newestFirst = (a: Post, b: Post) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

const adding = (post: Post) => (pages: Page<Post>[]) => {
  if (itemsOf({ pages }).some(({ id }) => id === post.id)) return;
  pages[0]?.items.push(post);
  pages[0]?.items.sort(newestFirst);
};

const dropping = (unwanted: (post: Post) => boolean) => (pages: Page<Post>[]) => {
  for (const page of pages) page.items = page.items.filter((post) => !unwanted(post));
};

interface OutgoingPost {
  input: PostInput;
  /** Lets a post that is still waiting name its show. */
  show: ShowSummary | null;
}

export const postWrite = defineWrite<OutgoingPost, Post>({
  kind: 'post',
  request: ({ input }, id) => ({ method: 'POST', url: '/posts', data: { ...input, id } }),
  describe: () => 'Post to Pulse',
  onSent: (post, _item, store) => changeFeed(store, 'myPosts', adding(post)),
});

onStreamEvent('post', (post, store) => changeFeed(store, 'pulse', adding(post)));

onStreamEvent('postDeleted', ({ id }, store) =>
  changeFeed(
    store,
    'pulse',
    dropping((post) => post.id === id),
  ),
);

// A new connection brings their earlier posts.
onStreamEvent('connection', (_connection, { dispatch }) => dispatch(refresh('pulse')));

// A post names its show, which may have been changed or removed.
onStreamEvent('show', (_show, { dispatch }) => dispatch(api.util.invalidateTags(['Pulse'])));

onAction(connectionEnded.match, ({ payload }, store) =>
  changeFeed(
    store,
    'pulse',
    dropping(({ author }) => author.id === payload.personId),
  ),
);

onAction(pulseApi.endpoints.deletePost.matchFulfilled, ({ meta }, store) =>
  changeFeed(
    store,
    'myPosts',
    dropping(({ id }) => id === meta.arg.originalArgs),
  ),
);
