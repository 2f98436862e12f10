/** Opens at once for a link to a person: the Confirm sheet, or the reason why this link cannot connect. */
import { COULD_NOT_CONNECT, OWN_CODE } from '@music-social/core';
import { useState } from 'react';
import { usePeople } from '../../hooks/usePeople';
import { asFailure } from '../../services/http';
import { connectApi } from '../../store/features/connect';
import { tagApi } from '../../store/features/tag';
import { useAppSelector, useMe } from '../../store/hooks';
import { linkStanding, type PersonLink } from '../../utils/linkStanding';
import { ProfileCard } from '../profile/ProfileCard';
import { Button, Sheet, Text } from '../ui';
import { ConfirmSheet } from './ConfirmSheet';

const REASONS = {
  own: { title: OWN_CODE, advice: 'Show it to someone, or scan theirs.' },
  expired: { title: 'This code has expired', advice: 'Ask them for a fresh code to connect.' },
  bare: {
    title: 'Scan to connect',
    advice: 'This link only shows their profile. Ask them for a fresh code to connect.',
  },
  dead: { title: COULD_NOT_CONNECT, advice: 'Ask them to show the code on their Connect tab.' },
};

interface LinkSheetProps {
  visible: boolean;
  link: PersonLink;
  onClose(): void;
  onConnected(connectionId: string): void;
  onView(connectionId: string): void;
  onQueued(): void;
}

export function LinkSheet(props: LinkSheetProps) {
  const { visible, link, onClose, onView } = props;
  const me = useMe();
  const mine = { handle: me.handle, tagId: tagApi.endpoints.myTag.useQueryState().data?.tag?.tagId };
  // Judged once: a code that expires while you type is still sent, and becomes a missed scan.
  const [openedAt] = useState(Date.now);
  const clockOffset = useAppSelector((state) => state.device.clockOffset);
  const lookup = connectApi.useLinkOwnerQuery(
    link.kind === 'tag' ? `/tags/${link.tagId}` : `/users/${link.handle}`,
  );
  const unknown = asFailure(lookup.error).status === 404;
  const profile = unknown ? undefined : lookup.data;
  const known = usePeople().find(({ person }) => link.kind === 'profile' && person.handle === link.handle);

  const judged = profile?.id === me.id ? 'own' : linkStanding(link, mine, openedAt + clockOffset);
  // A handle that was just changed is unknown, yet its token still works.
  const standing =
    unknown && judged !== 'own' && (link.kind === 'tag' || judged !== 'usable') ? 'dead' : judged;
  if (standing === 'usable') return <ConfirmSheet {...props} owner={profile ?? known?.person} />;

  const { title, advice } = REASONS[standing];
  const footer = known ? (
    <Button title="View Connection" onPress={() => onView(known.id)} />
  ) : (
    <Button title="Done" onPress={onClose} />
  );
  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <Text colour="secondary">{advice}</Text>
      {!profile && link.kind === 'profile' && standing !== 'own' && (
        <Text variant="heading">@{link.handle}</Text>
      )}
      {profile && standing !== 'own' && <ProfileCard profile={profile} />}
    </Sheet>
  );
}
