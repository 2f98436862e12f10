/** Your own posts, sent and waiting. */
import { useState } from 'react';
import { PostCard } from '../components/pulse/PostCard';
import { UnsentPosts } from '../components/pulse/UnsentPosts';
import { AskSheet, EmptyState, ErrorText, IconButton, PagedList, Screen, Skeleton } from '../components/ui';
import { useNow } from '../hooks/useNow';
import { asFailure } from '../services/http';
import { itemsOf } from '../store/api';
import { postWrite, pulseApi } from '../store/features/pulse';
import { useAppSelector } from '../store/hooks';

export function MyPostsScreen({ onOpenShow, onBack }: { onOpenShow(id: string): void; onBack(): void }) {
  const query = pulseApi.useMyPostsInfiniteQuery();
  const unsent = useAppSelector(postWrite.selectQueued);
  const now = useNow();
  const [chosen, setChosen] = useState<string>();
  const [deletePost, deletion] = pulseApi.useDeletePostMutation();

  function close() {
    setChosen(undefined);
    deletion.reset();
  }

  return (
    <Screen title="Your posts" onBack={onBack} scroll={false} busy={query.isFetching}>
      <PagedList
        query={query}
        data={itemsOf(query.currentData).filter((post) => !unsent.some(({ id }) => id === post.id))}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<UnsentPosts onOpenShow={onOpenShow} />}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            now={now}
            onOpenShow={onOpenShow}
            action={
              <IconButton
                icon="trash-outline"
                colour="muted"
                label="Delete post"
                onPress={() => setChosen(item.id)}
              />
            }
          />
        )}
        skeleton={<Skeleton shape="card" count={3} />}
        empty={
          unsent.length ? null : (
            <EmptyState
              icon="pulse"
              message="No posts yet. Tell your people what you're listening to."
              action={{ title: 'Write a Post', onPress: onBack }}
            />
          )
        }
      />
      <AskSheet
        visible={Boolean(chosen)}
        title="Delete this post?"
        message="It leaves everyone's Pulse."
        confirmTitle="Delete"
        destructive
        busy={deletion.isLoading}
        onConfirm={async () => chosen && ((await deletePost(chosen)).error ?? close())}
        onClose={close}
      >
        <ErrorText>{deletion.error && asFailure(deletion.error).message}</ErrorText>
      </AskSheet>
    </Screen>
  );
}
