import type { PostKind } from '@music-social/core';

export interface PulseTables {
  posts: {
    id: string;
    author_id: string;
    kind: PostKind;
    body: string | null;
    artist: string | null;
    track: string | null;
    show_id: string | null;
    created_at: Date;
  };
}
