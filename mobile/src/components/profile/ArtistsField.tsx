import { artistName, distinctNames, MAX_FAVOURITE_ARTISTS } from '@music-social/core';
import { useState } from 'react';
import { Button, Chip, Column, Field, Inline } from '../ui';

interface ArtistsFieldProps {
  artists: string[];
  onChange(artists: string[]): void;
  error?: string;
}

export function ArtistsField({ artists, onChange, error }: ArtistsFieldProps) {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  function add() {
    if (!text.trim()) return;
    const name = artistName.safeParse(text);
    if (!name.success) return setProblem(name.error.issues[0]?.message);
    const added = distinctNames([...artists, name.data]);
    if (added.length > MAX_FAVOURITE_ARTISTS)
      return setProblem(`You have ${MAX_FAVOURITE_ARTISTS} artists. Remove one to add another.`);
    onChange(added);
    setText('');
    setProblem(undefined);
  }

  return (
    <Column gap="xs">
      <Field
        label="Favourite artists"
        placeholder="One artist at a time"
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        // A name typed and left behind still counts.
        onBlur={add}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCorrect={false}
        autoCapitalize="words"
        error={problem ?? error}
        hint={`${artists.length} of ${MAX_FAVOURITE_ARTISTS}`}
      />
      <Inline wrap style={{ rowGap: 4 }}>
        <Button title="Add Artist" icon="add" look="outlined" size="small" onPress={add} />
        {artists.map((artist) => (
          <Chip
            key={artist}
            title={artist}
            label={`Remove ${artist}`}
            icon="close"
            onPress={() => onChange(artists.filter((other) => other !== artist))}
          />
        ))}
      </Inline>
    </Column>
  );
}
