/** The profile form, shared by onboarding and editing. */
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type City,
  describeCity,
  handle,
  MAX_BIO_LENGTH,
  type Me,
  ProfileInput,
  countCharacters,
} from '@music-social/core';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDebounced } from '../../hooks/useDebounced';
import { accountApi } from '../../store/features/account';
import { useAppSelector } from '../../store/hooks';
import { CitySheet } from '../CitySheet';
import { ChoiceField, FormField } from '../ui';
import { ArtistsField } from './ArtistsField';
import { PhotoField, usePhoto } from './PhotoField';

// People type the @ that they see beside every handle.
const typedAsHandle = z
  .string()
  .overwrite((text) => text.replace(/^\s*@/, ''))
  .pipe(handle);
const ProfileForm = ProfileInput.extend({ handle: typedAsHandle });

export function useProfileForm(me?: Me) {
  const [city, setCity] = useState<City | undefined>(me?.city);
  const photo = usePhoto(me);
  const form = useForm({
    resolver: zodResolver(ProfileForm),
    defaultValues: {
      displayName: me?.displayName ?? '',
      handle: me?.handle ?? '',
      bio: me?.bio ?? '',
      cityId: me?.city.id ?? '',
      favouriteArtists: me?.favouriteArtists ?? [],
    },
  });
  return { form, city, setCity, photo };
}

export function ProfileFields({
  form: { control },
  city,
  setCity,
  photo,
}: ReturnType<typeof useProfileForm>) {
  const [choosingCity, setChoosingCity] = useState(false);
  const [displayName, typedHandle, bio = ''] = useWatch({ control, name: ['displayName', 'handle', 'bio'] });
  const cityId = useController({ control, name: 'cityId' });
  const artists = useController({ control, name: 'favouriteArtists' });

  const wanted = typedAsHandle.safeParse(useDebounced(typedHandle)).data;
  const own = useAppSelector(({ session }) => session.me?.handle) === wanted;
  const available = accountApi.useHandleAvailabilityQuery({ q: wanted ?? '' }, { skip: !wanted }).currentData
    ?.available;

  return (
    <>
      <PhotoField displayName={displayName} photo={photo} />
      <FormField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        icon="at"
        autoCapitalize="none"
        autoCorrect={false}
        error={available === false ? 'That handle is taken. Try another.' : undefined}
        hint={available && !own ? `@${wanted} is available.` : '3 to 20 letters, digits or underscores.'}
      />
      <ChoiceField
        label="Home city"
        icon="location-outline"
        placeholder="Choose your city"
        value={city && describeCity(city)}
        error={cityId.fieldState.error?.message}
        onPress={() => setChoosingCity(true)}
      />
      <ArtistsField
        artists={artists.field.value ?? []}
        onChange={artists.field.onChange}
        error={artists.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Usually front left, by the speakers."
        multiline
        hint={`${countCharacters(bio)} of ${MAX_BIO_LENGTH}`}
      />
      <CitySheet
        visible={choosingCity}
        title="Home city"
        onClose={() => setChoosingCity(false)}
        onChoose={(chosen) => {
          setCity(chosen);
          cityId.field.onChange(chosen.id);
        }}
      />
    </>
  );
}
