import { HOUR } from '@music-social/core';
import { useState } from 'react';
import { useEndDating } from '../../hooks/useEndDating';
import { endAfter, lengthBetween } from '../../utils/meetupTimes';
import { DateTimeField } from '../DateTimeField';

interface Times {
  startsAt: string;
  endsAt: string;
}

interface TimeFieldsProps extends Times {
  errors: Partial<Times>;
  hint?: string;
  onChange(times: Times): void;
}

/** A start and an end that moves with it. */
export function TimeFields({ startsAt, endsAt, errors, hint, onChange }: TimeFieldsProps) {
  // Remembered, because a start that is half typed has no distance to the end.
  const [length, setLength] = useState(lengthBetween(startsAt, endsAt) ?? HOUR);
  const dating = useEndDating(startsAt, endsAt);

  function changeEnd(entered: string) {
    const end = dating.endChanged(entered);
    setLength(lengthBetween(startsAt, end) ?? HOUR);
    onChange({ startsAt, endsAt: end });
  }

  return (
    <>
      <DateTimeField
        label="Start"
        value={startsAt}
        error={errors.startsAt}
        onChange={(start) => onChange({ startsAt: start, endsAt: endAfter(start, length) ?? endsAt })}
      />
      <DateTimeField label="End" value={endsAt} error={errors.endsAt} hint={hint} onChange={changeEnd} />
    </>
  );
}
