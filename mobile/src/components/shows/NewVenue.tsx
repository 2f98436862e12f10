import { zodResolver } from '@hookform/resolvers/zod';
import { type City, Place, PlaceInput, type Point } from '@music-social/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { asFailure } from '../../services/http';
import { toast } from '../../services/toasts';
import { showsApi } from '../../store/features/shows';
import { isolated } from '../../utils/words';
import { SpotPicker } from '../map/SpotPicker';
import type { Spot } from '../map/types';
import { Button, Card, ErrorText, FormField, showRefusal, Text } from '../ui';

const Words = PlaceInput.pick({ name: true, address: true });

interface NewVenueProps {
  name: string;
  city: City;
  onAdded(venue: Place): void;
  onCancel(): void;
}

export function NewVenue({ name, city, onAdded, onCancel }: NewVenueProps) {
  const form = useForm({ resolver: zodResolver(Words), defaultValues: { name, address: '' } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const [picking, setPicking] = useState(false);
  const [pin, setPin] = useState<Point>(city);
  const [addVenue, { isLoading }] = showsApi.useAddVenueMutation();

  async function save({ lat, lng, label }: Spot) {
    if (label) form.setValue('name', label);
    setPicking(false);
    setPin({ lat, lng });
    const { data, error } = await addVenue({ ...form.getValues(), lat, lng, cityId: city.id });
    const existing = Place.safeParse(asFailure(error).existing).data;
    if (existing) toast(`${isolated(existing.name)} was already listed there.`);
    const venue = data ?? existing;
    if (venue) onAdded(venue);
    else showRefusal(form, error);
  }

  return (
    <Card>
      <Text variant="subheading" role="heading">{`New venue in ${city.name}`}</Text>
      <FormField control={form.control} name="name" label="Venue name" autoCapitalize="words" />
      <FormField control={form.control} name="address" label="Address (optional)" autoCapitalize="words" />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button
        title="Pin It on the Map"
        icon="location"
        look="outlined"
        busy={isLoading}
        onPress={form.handleSubmit(() => setPicking(true))}
      />
      <Button title="Back to Search" look="bare" size="small" onPress={onCancel} />
      <SpotPicker
        visible={picking}
        title="Pin the venue"
        start={pin}
        startLabel={typedName}
        onPick={save}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}
