import type { Connection } from '@music-social/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../store/hooks';
import { space } from '../../theme';
import { latestShow, sharedTaste } from '../../utils/meetings';
import { ShowThumb } from '../shows/ShowArt';
import { Card, Column, Entrance, Inline, Text } from '../ui';
import { Meeting } from './Meeting';

interface CelebrationProps {
  connection: Connection;
  headline: string;
  /** Leads a screen, where the plain size shares one with your code. */
  large?: boolean;
  children?: ReactNode;
}

/** What both people see as they connect: their faces, the show, and the music that they share. */
export function Celebration({ connection, headline, large, children }: CelebrationProps) {
  const me = useMe();
  const show = latestShow(connection);
  const taste = sharedTaste(connection.sharedArtists);
  return (
    <Entrance>
      <Card featured tone="accentTint" style={[styles.card, large && styles.large]}>
        <Meeting me={me} them={connection.person} size={large ? 68 : 48} connected />
        <Column gap={large ? 'sm' : 'xs'}>
          <Text variant={large ? 'title' : 'subheading'} role="alert" centred>
            {headline}
          </Text>
          {show && (
            <Inline style={styles.show}>
              <ShowThumb artist={show.artist} size={24} />
              <Text variant="label" style={styles.artist}>
                At {show.artist}
              </Text>
            </Inline>
          )}
          {taste && (
            <Text variant="smallLabel" colour="accent" centred>
              {taste}
            </Text>
          )}
        </Column>
        {children}
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.sm, overflow: 'hidden' },
  large: { gap: space.md, paddingTop: space.lg, paddingBottom: space.lg },
  artist: { minWidth: 0 },
  show: { justifyContent: 'center', gap: 8 },
});
