import { useNow } from '../../hooks/useNow';
import { postWrite } from '../../store/features/pulse';
import { useAppSelector, useMe } from '../../store/hooks';
import { RetryMarker } from '../RetryMarker';
import { PostCard } from './PostCard';

const BLANK = { body: null, artist: null, track: null };

/** Your posts that are still in the outbox, newest first. */
export function UnsentPosts({ onOpenShow }: { onOpenShow(id: string): void }) {
  const author = useMe();
  const now = useNow();
  return [...useAppSelector(postWrite.selectQueued)].reverse().map((item) => {
    const { input, show } = item.payload;
    const post = { ...BLANK, ...input, show, author, createdAt: new Date(item.queuedAt).toISOString() };
    return (
      <PostCard key={item.id} post={post} now={now} onOpenShow={onOpenShow}>
        <RetryMarker item={item} name="post" />
      </PostCard>
    );
  });
}
