import { type Meetup, type Point, SECOND } from '@music-social/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { openDirections } from '../../services/adapters/directions';
import { locate } from '../../services/adapters/location';
import { wayLabel } from '../../utils/bearings';
import { Button, Column, ErrorText, Icon, Inline, Text } from '../ui';

const REFRESH = 15 * SECOND;

const NO_FIX = {
  denied: 'Location is off for this app. Turn it on in Settings to see how far it is.',
  unavailable: "Couldn't find you. Try again in the open.",
};

/** How far the spot is and which way, worked out on the phone so that it needs no signal. */
export function WayThere({ meetup }: { meetup: Meetup }) {
  const [here, setHere] = useState<Point>();
  const [problem, setProblem] = useState<string>();
  const [locating, setLocating] = useState(false);
  const tick = useNow(REFRESH);
  const focused = useIsFocused();

  useEffect(() => {
    // With no new fix the old one goes too: a stale direction would mislead.
    if (focused)
      void locate({ ask: false, precise: true }).then((fix) =>
        setHere(typeof fix === 'string' ? undefined : fix),
      );
  }, [tick, focused]);

  async function findMe() {
    setLocating(true);
    const fix = await locate({ precise: true });
    setLocating(false);
    setProblem(typeof fix === 'string' ? NO_FIX[fix] : undefined);
    if (typeof fix !== 'string') setHere(fix);
  }

  const way = here && wayLabel(here, meetup);
  return (
    <Column>
      {here && (
        <Inline>
          <Icon name="compass-outline" colour="accent" />
          <Text variant="label" colour="accent">
            {way ? `${way} of you` : "You're at the spot"}
          </Text>
        </Inline>
      )}
      <Inline wrap>
        <Button
          title="Directions"
          icon="navigate-outline"
          look="outlined"
          size="small"
          onPress={() => openDirections(meetup, meetup.placeLabel)}
        />
        {!here && <Button title="How Far Is It?" look="bare" size="small" busy={locating} onPress={findMe} />}
      </Inline>
      {!here && <ErrorText>{problem}</ErrorText>}
    </Column>
  );
}
