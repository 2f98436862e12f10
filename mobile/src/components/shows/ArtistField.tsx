import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { showsApi } from '../../store/features/shows';
import { Chip, Column, Field, Inline } from '../ui';

const MAX_SUGGESTIONS = 4;

interface ArtistFieldProps {
  value: string;
  error?: string;
  onChange(name: string): void;
}

export function ArtistField({ value, error, onChange }: ArtistFieldProps) {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const { data } = showsApi.useArtistSuggestionsQuery(q ? { q } : skipToken);
  const names = typed && data ? data.items.map(({ name }) => name).filter((name) => name !== value) : [];

  function change(name: string, search: string) {
    onChange(name);
    setTyped(search);
  }

  return (
    <Column gap="xs">
      <Field
        label="Artist"
        placeholder="Who's playing?"
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={(text) => change(text, text)}
      />
      {names.length > 0 && (
        <Inline wrap style={{ rowGap: 0 }}>
          {names.slice(0, MAX_SUGGESTIONS).map((name) => (
            <Chip key={name} title={name} label={`Use ${name}`} onPress={() => change(name, '')} />
          ))}
        </Inline>
      )}
    </Column>
  );
}
