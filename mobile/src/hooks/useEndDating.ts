import { useState } from 'react';
import { endOnSameNight } from '../utils/meetupTimes';

const dateOf = (time: string) => time.split('T')[0];

/** Keeps an end on its start's night, until someone chooses a date for it. Each function gives the new end. */
export function useEndDating(startsAt: string, endsAt: string) {
  const [dayChosen, setDayChosen] = useState(endOnSameNight(startsAt, endsAt) !== endsAt);
  return {
    startChanged: (start: string) => (dayChosen ? endsAt : endOnSameNight(start, endsAt)),
    endChanged(entered: string) {
      const chosen = Boolean(dateOf(entered)) && (dayChosen || dateOf(entered) !== dateOf(endsAt));
      setDayChosen(chosen);
      return chosen ? entered : endOnSameNight(startsAt, entered);
    },
  };
}
