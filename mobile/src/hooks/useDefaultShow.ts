import { pickDefaultShow, type Point, type Show } from '@music-social/core';
import { useEffect, useState } from 'react';
import { locate } from '../services/adapters/location';
import { useKnownShows } from './useKnownShows';
import { useNow } from './useNow';

/** The show that you are probably at. It neither asks for a location nor waits for one. */
export function useDefaultShow(): Show | undefined {
  const [position, setPosition] = useState<Point>();
  useEffect(() => {
    void locate({ ask: false }).then((found) => typeof found === 'object' && setPosition(found));
  }, []);
  return pickDefaultShow(useKnownShows(), useNow(), position);
}
