/** Connections' posts, newest first, under the composer. */
import { useState } from 'react';
import { PostCard } from '../components/pulse/PostCard';
import { PostComposer } from '../components/pulse/PostComposer';
import { ReportSheet, type ReportTarget } from '../components/ReportSheet';
import { EmptyState, IconButton, PagedList, Screen, Skeleton } from '../components/ui';
import { useNow } from '../hooks/useNow';
import { useHiddenPeople } from '../hooks/usePeople';
import { itemsOf } from '../store/api';
import { pulseApi } from '../store/features/pulse';
import { space } from '../theme';

interface PulseScreenProps {
  onConnect(): void;
  onOpenMine(): void;
  onOpenShow(id: string): void;
}

export function PulseScreen({ onConnect, onOpenMine, onOpenShow }: PulseScreenProps) {
  const query = pulseApi.usePulseInfiniteQuery();
  const hidden = useHiddenPeople();
  const now = useNow();
  const [reported, setReported] = useState<ReportTarget>();
  return (
    <Screen title="Pulse" scroll={false} busy={query.isFetching && !query.isLoading}>
      <PagedList
        query={query}
        data={itemsOf(query.currentData).filter(({ author }) => !hidden.has(author.id))}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={<PostComposer onOpenMine={onOpenMine} />}
        ListHeaderComponentStyle={{ paddingBottom: space.md }}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            now={now}
            onOpenShow={onOpenShow}
            action={
              <IconButton
                icon="flag-outline"
                colour="muted"
                label={`Report ${item.author.displayName}'s post`}
                onPress={() => setReported({ subject: 'post', id: item.id })}
              />
            }
          />
        )}
        skeleton={<Skeleton shape="card" count={3} />}
        empty={
          <EmptyState
            icon="pulse"
            message="Connect with someone at a show to fill your Pulse."
            action={{ title: 'Show My Code', onPress: onConnect }}
          />
        }
      />
      <ReportSheet target={reported} onClose={() => setReported(undefined)} />
    </Screen>
  );
}
