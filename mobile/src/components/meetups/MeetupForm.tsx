import { zodResolver } from '@hookform/resolvers/zod';
import { type Meetup, meetupForm, type MeetupInput, type Show, type ShowDetail } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useNextShows } from '../../hooks/useNextShows';
import { useNow } from '../../hooks/useNow';
import { usePeople } from '../../hooks/usePeople';
import { useSurroundings } from '../../hooks/useSurroundings';
import { buzz } from '../../services/adapters/haptics';
import { planMeetup } from '../../store/features/meetupPlanning';
import { offerReminders } from '../../store/features/meetupReminders';
import { meetupsApi } from '../../store/features/meetups';
import { around, spotsApi } from '../../store/features/spots';
import { useAppDispatch, useMe } from '../../store/hooks';
import { coordinatesLabel } from '../../utils/bearings';
import { meetupAt } from '../../utils/meetupTimes';
import { zoneLabel } from '../../utils/placeTime';
import { SpotMap } from '../map/SpotMap';
import { SpotPicker } from '../map/SpotPicker';
import type { Spot } from '../map/types';
import { LeaveGuard } from '../LeaveGuard';
import { Button, Column, ErrorText, FormField, Screen, Section, showRefusal } from '../ui';
import { GuestChooser } from './GuestChooser';
import { ShowOffer } from './ShowOffer';
import { TimeFields } from './TimeFields';

// Until the spot's zone is known, a start is past only if it is past everywhere. The server checks again.
const WESTERNMOST_OFFSET = -12 * 60;

type MeetupDraft = z.input<typeof MeetupInput>;

interface MeetupFormProps {
  title: string;
  draft: Partial<MeetupDraft> & Pick<MeetupDraft, 'startsAt' | 'endsAt'>;
  editing?: Meetup;
  show?: Show & Partial<ShowDetail>;
  onSaved(id: string): void;
  onClose(): void;
}

export function MeetupForm({ title, draft, editing, show, onSaved, onClose }: MeetupFormProps) {
  const dispatch = useAppDispatch();
  const { city } = useMe();
  const now = useNow();
  const [first] = useState(draft);
  const [spot, setSpot] = useState(
    first.lat === undefined || first.lng === undefined ? undefined : { lat: first.lat, lng: first.lng },
  );
  const [picking, setPicking] = useState(false);
  const [exit, setExit] = useState<() => void>();
  const [edit] = meetupsApi.useEditMeetupMutation();
  const clock = spotsApi.useSpotClockQuery(spot ? around(spot, 5) : skipToken).currentData;

  const offsetMinutes = clock?.offsetMinutes ?? WESTERNMOST_OFFSET;
  const form = useForm<MeetupDraft, unknown, MeetupInput>({
    defaultValues: first,
    resolver: zodResolver(meetupForm({ now: () => now, offsetMinutes, savedStart: editing?.startsAt })),
  });
  const { control, formState } = form;
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const [startsAt, endsAt, placeLabel, inviteeIds = []] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'placeLabel', 'inviteeIds'],
  });
  const changed = { shouldDirty: true, shouldValidate: isSubmitted };

  const next = useNextShows(first.inviteeIds?.[0]);
  // Held, so that a refreshed list cannot swap the show that was ticked.
  const [ticked, setTicked] = useState<Show>();
  const offered = ticked ?? next.together;
  const anchor = show ?? offered;
  const venue = anchor && { lat: anchor.lat, lng: anchor.lng, name: anchor.venueName };
  // A label that only names a venue follows the pin; one that a person wrote stays.
  const ourLabel = useSurroundings(spot, venue).suggested;

  const suggested = [
    ...usePeople().filter(({ person }) => first.inviteeIds?.includes(person.id)),
    ...(show?.connectionsGoing ?? show?.faces ?? []).map((person) => ({
      person,
      reason: 'Going to this show',
    })),
  ];
  const zone = clock && zoneLabel({ startsAt: clock.now, timeZone: clock.timeZone });

  function pick({ lat, lng, label }: Spot) {
    setSpot({ lat, lng });
    form.setValue('lat', lat, changed);
    form.setValue('lng', lng, changed);
    form.setValue('placeLabel', label, changed);
    setPicking(false);
  }

  function toggleShow(offer: Show) {
    setTicked(ticked ? undefined : offer);
    if (ticked) return form.setValue('showId', undefined, changed);
    const there = meetupAt(offer, now);
    pick({ ...there, label: there.placeLabel });
    for (const part of ['showId', 'startsAt', 'endsAt'] as const) form.setValue(part, there[part], changed);
  }

  const save = form.handleSubmit(async (input) => {
    const { data, error } = await (editing
      ? edit({ ...input, id: editing.id })
      : dispatch(planMeetup(input)));
    if (!data) return showRefusal(form, error);
    buzz('success');
    setExit(() => () => onSaved(data.id));
    void dispatch(offerReminders());
  });

  const footer = (
    <>
      <ErrorText>
        {errors.root?.message ??
          (Object.keys(errors).length ? 'Not saved yet. Check the marked fields.' : undefined)}
      </ErrorText>
      <Button title={editing ? 'Save Changes' : 'Create Meetup'} busy={isSubmitting} onPress={save} />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={show?.artist}
      onClose={onClose}
      tries={formState.submitCount}
      footer={footer}
    >
      {offered && <ShowOffer show={offered} taken={Boolean(ticked)} onToggle={() => toggleShow(offered)} />}
      <FormField control={control} name="title" label="Title" placeholder="Drinks before the show" />
      <Section title="Where">
        {spot && <SpotMap height={140} pins={[{ ...spot, id: 'spot', label: '' }]} />}
        <Column gap="xs">
          <Button
            title={spot ? 'Move the Pin' : 'Choose a Spot'}
            icon="location-outline"
            look="outlined"
            onPress={() => setPicking(true)}
          />
          <ErrorText>{errors.lat?.message}</ErrorText>
        </Column>
        {spot && (
          <FormField
            control={control}
            name="placeLabel"
            label="Spot"
            placeholder="Left of the sound desk"
            hint={coordinatesLabel(spot)}
          />
        )}
      </Section>
      <Section title="When">
        <TimeFields
          key={ticked?.id}
          startsAt={startsAt}
          endsAt={endsAt}
          errors={{ startsAt: errors.startsAt?.message, endsAt: errors.endsAt?.message }}
          hint={zone && `These are in ${zone}.`}
          onChange={(times) => {
            form.setValue('startsAt', times.startsAt, changed);
            form.setValue('endsAt', times.endsAt, changed);
          }}
        />
      </Section>
      {!editing && (
        <Section title={inviteeIds.length ? `Who · ${inviteeIds.length} invited` : 'Who'}>
          <GuestChooser
            chosen={inviteeIds}
            suggested={suggested}
            error={errors.inviteeIds?.message}
            onChange={(ids) => form.setValue('inviteeIds', ids, changed)}
          />
        </Section>
      )}
      <SpotPicker
        visible={picking}
        title="Choose a spot"
        start={spot ?? venue ?? next.mine ?? city}
        startLabel={placeLabel && placeLabel !== ourLabel ? placeLabel : undefined}
        venue={venue}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
      <LeaveGuard unsaved={isDirty} exit={exit} />
    </Screen>
  );
}
