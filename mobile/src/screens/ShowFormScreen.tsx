/** Adds a show, or corrects one. */
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type City,
  DuplicateShow,
  nightOf,
  type Place,
  type Show,
  type ShowDetail,
  ShowInput,
  showPhase,
  venueDate,
} from '@music-social/core';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { DateTimeField } from '../components/DateTimeField';
import { ArtistField } from '../components/shows/ArtistField';
import { DuplicateSheet } from '../components/shows/DuplicateSheet';
import { SameNight } from '../components/shows/SameNight';
import { VenueField } from '../components/shows/VenueField';
import { Button, ErrorText, FormField, Loaded, Screen, showRefusal } from '../components/ui';
import { LeaveGuard } from '../components/LeaveGuard';
import { useEndDating } from '../hooks/useEndDating';
import { useNow } from '../hooks/useNow';
import { buzz } from '../services/adapters/haptics';
import { toast } from '../services/toasts';
import { planWrite } from '../store/features/plans';
import { showsApi } from '../store/features/shows';
import { useAppDispatch, useMe } from '../store/hooks';
import { zoneName } from '../utils/placeTime';
import { isolated } from '../utils/words';

interface ShowFormProps {
  editing?: ShowDetail;
  /** The show is a past one, for the journal. */
  attended?: boolean;
  city?: City;
  /** Leaves the form for a show's page. */
  onShow(id: string): void;
  /** Opens a show's page over the form. */
  onPeek(id: string): void;
  onClose(): void;
}

const valuesOf = (show?: Show): ShowInput => ({
  artist: show?.artist ?? '',
  venuePlaceId: show?.venuePlaceId ?? '',
  startsAt: show?.startsAt.slice(0, 16) ?? '',
  endsAt: show?.endsAt?.slice(0, 16) ?? null,
  stage: show?.stage ?? '',
});

export function ShowFormScreen({ editing, attended, city, onShow, onPeek, onClose }: ShowFormProps) {
  const dispatch = useAppDispatch();
  const home = useMe().city;
  const now = useNow();
  const [initial] = useState(() => valuesOf(editing));
  const form = useForm({ resolver: zodResolver(ShowInput), defaultValues: initial });
  const { errors, isDirty, isSubmitting, submitCount } = form.formState;
  const [startsAt, endsAt] = useWatch({ control: form.control, name: ['startsAt', 'endsAt'] });
  const dating = useEndDating(startsAt, endsAt ?? '');
  const [venue, setVenue] = useState<Place | undefined>(
    editing && { ...editing, id: editing.venuePlaceId, name: editing.venueName },
  );
  const [duplicate, setDuplicate] = useState<DuplicateShow>();
  const [offering, setOffering] = useState(false);
  const [exit, setExit] = useState<() => void>();
  const [addShow] = showsApi.useAddShowMutation();
  const [changeShow] = showsApi.useChangeShowMutation();

  function finish(show: Show) {
    setOffering(false);
    const forJournal = attended && showPhase(show, now) !== 'upcoming';
    if (forJournal) void dispatch(planWrite.submit({ show, status: 'attended' }));
    else if (attended)
      toast(`${isolated(show.artist)} hasn't started, so it isn't in your journal yet.`, 'warning');
    setExit(() => (forJournal || show.id === editing?.id ? onClose : () => onShow(show.id)));
  }

  // An untouched time is left out, since an hour that a clock change repeats would be read as the earlier one.
  const changesIn = (input: ShowInput) => ({
    ...input,
    startsAt: input.startsAt === initial.startsAt ? undefined : input.startsAt,
    endsAt: input.endsAt === initial.endsAt ? undefined : input.endsAt,
  });

  const save = (distinct?: true) =>
    form.handleSubmit(async (input) => {
      setOffering(false);
      const { data, error } = await (editing
        ? changeShow({ ...changesIn(input), distinct, id: editing.id })
        : addShow({ ...input, distinct }));
      if (data) {
        buzz('success');
        return finish(data);
      }
      const clash = DuplicateShow.safeParse(error).data;
      if (!clash) return showRefusal(form, error);
      setDuplicate(clash);
      setOffering(true);
    })();

  const night = /^\d/.test(startsAt) && (startsAt.endsWith('T') ? venueDate(startsAt) : nightOf(startsAt));
  const invalid = Object.keys(errors).length > 0;
  return (
    <Screen
      tries={submitCount}
      title={editing ? 'Edit show' : attended ? 'Add a past show' : 'Add a show'}
      subtitle={editing ? 'Everyone going sees the change.' : 'Every fan in its city will see it.'}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{errors.root?.message ?? (invalid ? 'Check the marked fields.' : undefined)}</ErrorText>
          <Button title={editing ? 'Save Changes' : 'Add Show'} busy={isSubmitting} onPress={() => save()} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="artist"
        render={({ field, fieldState }) => (
          <ArtistField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="venuePlaceId"
        render={({ field, fieldState }) => (
          <VenueField
            venue={venue}
            startCity={city ?? home}
            error={fieldState.error?.message}
            onChange={(chosen) => {
              setVenue(chosen);
              field.onChange(chosen?.id ?? '');
            }}
          />
        )}
      />
      <Controller
        control={form.control}
        name="startsAt"
        rules={{ deps: 'endsAt' }}
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Start"
            hint={venue && `On the venue's clock: ${zoneName(venue.timeZone)}.`}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(start) => {
              form.setValue('endsAt', dating.startChanged(start) || null);
              field.onChange(start);
            }}
          />
        )}
      />
      {venue && night ? (
        <SameNight
          title="Already listed there that night"
          venueId={venue.id}
          night={night}
          exceptId={editing?.id}
          onOpen={({ id }) => onPeek(id)}
        />
      ) : null}
      <Controller
        control={form.control}
        name="endsAt"
        render={({ field, fieldState }) => (
          <>
            <DateTimeField
              label="End"
              hint="Optional. A festival can span days."
              value={field.value}
              error={fieldState.error?.message}
              onChange={(value) => field.onChange(dating.endChanged(value) || null)}
            />
            {field.value ? (
              <Button title="Remove End" look="bare" size="small" onPress={() => field.onChange(null)} />
            ) : null}
          </>
        )}
      />
      <FormField control={form.control} name="stage" label="Stage (optional)" autoCapitalize="words" />
      {duplicate && (
        <DuplicateSheet
          visible={offering}
          duplicate={duplicate}
          useTitle={attended ? 'Add That One to My Journal' : 'Open That Show'}
          onUse={finish}
          onDistinct={() => save(true)}
          onClose={() => setOffering(false)}
        />
      )}
      <LeaveGuard unsaved={isDirty} exit={exit} />
    </Screen>
  );
}

export function EditShowScreen({ id, ...props }: ShowFormProps & { id: string }) {
  const query = showsApi.useShowQuery(id);
  if (query.currentData) return <ShowFormScreen editing={query.currentData} {...props} />;
  return (
    <Screen title="Edit show" onClose={props.onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
