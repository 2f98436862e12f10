import type { City } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounced } from '../hooks/useDebounced';
import { locate } from '../services/adapters/location';
import { asFailure } from '../services/http';
import { accountApi } from '../store/features/account';
import { dotted } from '../utils/words';
import { Button, EmptyState, ErrorText, Loaded, Row, SearchField, Sheet, Skeleton } from './ui';

const NO_POSITION = {
  denied: 'Location is off for this app. Search for your city instead.',
  unavailable: "Couldn't find where you are. Search for your city instead.",
};

interface CitySheetProps {
  visible: boolean;
  title: string;
  onChoose(city: City): void;
  onClose(): void;
}

export function CitySheet({ visible, title, onChoose, onClose }: CitySheetProps) {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const [locating, setLocating] = useState(false);
  const q = useDebounced(text.trim());
  const cities = accountApi.useCitiesQuery({ q }, { skip: !visible || !q });
  const [findNearest] = accountApi.useNearestCityMutation();

  function choose(city: City) {
    onChoose(city);
    onClose();
  }

  async function chooseNearest() {
    setLocating(true);
    const position = await locate();
    if (typeof position === 'string') setProblem(NO_POSITION[position]);
    else
      await findNearest(position)
        .unwrap()
        .then(choose, (error) => setProblem(asFailure(error).message));
    setLocating(false);
  }

  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <SearchField label="Search cities" value={text} onChangeText={setText} />
      <Button title="Use My Location" icon="locate" look="outlined" busy={locating} onPress={chooseNearest} />
      <ErrorText>{problem}</ErrorText>
      <View style={{ minHeight: 260 }}>
        {q ? (
          <Loaded query={cities} skeleton={<Skeleton count={4} height={52} />}>
            {({ items }) =>
              items.length ? (
                items.map((city) => (
                  <Row
                    key={city.id}
                    title={city.name}
                    details={[dotted(city.region, city.country)]}
                    onPress={() => choose(city)}
                  />
                ))
              ) : (
                <EmptyState icon="search" message="No city by that name. Try the nearest larger one." />
              )
            }
          </Loaded>
        ) : null}
      </View>
    </Sheet>
  );
}
