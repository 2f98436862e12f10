/** Acts on the link that was scanned, tapped, pasted or opened, whichever screen is in front. */
import { APP_NAME } from '@music-social/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast } from '../../services/toasts';
import { linkHandled } from '../../store/device';
import { readLink, selectPublicOrigin } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PersonLink } from '../../utils/linkStanding';
import { LinkSheet } from './LinkSheet';

interface OpenedLinkProps {
  onOpenConnection(id: string, justMet: boolean): void;
  onOpenMeetup(slug: string): void;
  onOpenQueue(): void;
}

export function OpenedLink({ onOpenConnection, onOpenMeetup, onOpenQueue }: OpenedLinkProps) {
  const dispatch = useAppDispatch();
  const url = useAppSelector((state) => state.device.openedLink);
  const origin = useAppSelector(selectPublicOrigin);
  const link = url === null ? undefined : readLink(url, origin);
  const personLink = link?.kind === 'meetup' ? undefined : link;
  const personUrl = personLink && url;

  // The last sheet stays mounted so that it can slide away. Each opening gets a new one.
  const [sheet, setSheet] = useState<{ url?: string | null; link?: PersonLink; count: number }>({ count: 0 });
  if (sheet.url !== personUrl)
    setSheet({ url: personUrl, link: personLink ?? sheet.link, count: sheet.count + (personLink ? 1 : 0) });

  const close = () => void dispatch(linkHandled());
  const passOn = useEffectEvent(() => {
    close();
    if (link?.kind === 'meetup') onOpenMeetup(link.slug);
    else toast(`That isn't a ${APP_NAME} link.`, 'warning');
  });
  useEffect(() => {
    if (url !== null && !personUrl) passOn();
  }, [url, personUrl]);

  return sheet.link ? (
    <LinkSheet
      key={sheet.count}
      visible={Boolean(personLink)}
      link={sheet.link}
      onClose={close}
      onConnected={(id) => {
        close();
        onOpenConnection(id, true);
      }}
      onView={(id) => {
        close();
        onOpenConnection(id, false);
      }}
      onQueued={() => {
        close();
        onOpenQueue();
      }}
    />
  ) : null;
}
