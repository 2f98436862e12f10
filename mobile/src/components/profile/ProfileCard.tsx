import type { Profile } from '@music-social/core';
import { Avatar, Badge, Card, Column, Inline, Section, Text } from '../ui';

/** A member as others see them. The sign-up preview and every saved profile draw this. */
export function ProfileCard({ profile }: { profile: Omit<Profile, 'id'> }) {
  return (
    <Column testID="profile-card">
      <Card featured style={{ gap: 16 }}>
        <Inline gap="md">
          <Avatar person={profile} size={64} square />
          <Column gap="xs" grow>
            <Text variant="heading">{profile.displayName}</Text>
            <Text variant="smallLabel" colour="secondary">
              @{profile.handle}
            </Text>
          </Column>
        </Inline>
        {profile.bio ? <Text>{profile.bio}</Text> : null}
        {profile.favouriteArtists.length > 0 && (
          <Section title="Top artists">
            <Inline wrap style={{ gap: 6 }}>
              {profile.favouriteArtists.map((artist) => (
                <Badge key={artist} title={artist} />
              ))}
            </Inline>
          </Section>
        )}
      </Card>
    </Column>
  );
}
