import { useEffect } from 'react';
import { EmptyState, Loaded, Screen, Skeleton } from '../components/ui';
import { openOutside } from '../services/adapters/outsideLinks';
import { serverUrl } from '../services/adapters/serverUrl';
import { asFailure } from '../services/http';
import { meetupsApi, selectMeetups } from '../store/features/meetups';
import { useAppSelector } from '../store/hooks';

interface MeetupLinkScreenProps {
  slug: string;
  onFound(id: string): void;
  onBack(): void;
}

/** Finds the meetup behind a share link, on the phone first so that it opens with no signal. */
export function MeetupLinkScreen({ slug, onFound, onBack }: MeetupLinkScreenProps) {
  const path = `/m/${slug}`;
  // Without the closing slash, Android would hand the link straight back to the app.
  const page = `${serverUrl()}${path}/`;
  const cached = useAppSelector(selectMeetups).find(({ shareUrl }) => shareUrl.endsWith(path));
  const query = meetupsApi.useMeetupByLinkQuery({ q: slug }, { skip: Boolean(cached) });
  const id = (cached ?? query.currentData)?.id;
  useEffect(() => {
    if (id) onFound(id);
  }, [id, onFound]);
  return (
    <Screen title="Meetup" onBack={onBack}>
      {query.error && asFailure(query.error).status === 404 ? (
        <EmptyState
          icon="mail-outline"
          message="You're not on this meetup's guest list, or its link was replaced. If the link still works, its page has the time and place."
          action={{ title: 'Open the Page', onPress: () => openOutside(page) }}
        />
      ) : (
        <Loaded query={query}>{() => <Skeleton count={3} height={104} />}</Loaded>
      )}
    </Screen>
  );
}
