/** An hour, then a minute. The date library's clock can be neither read aloud nor worked by keyboard. */
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import { Press, Section, Text } from './ui';

const counting = (length: number, step: number) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = counting(24, 1);
const MINUTES = counting(12, 5);
const USUAL_HOUR = '20';

interface NumberGridProps {
  title: string;
  numbers: string[];
  chosen?: string;
  onChoose(number: string): void;
}

function NumberGrid({ title, numbers, chosen, onChoose }: NumberGridProps) {
  const { colours } = useTheme();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {numbers.map((number) => (
          <Press
            key={number}
            role="radio"
            aria-checked={number === chosen}
            label={`${title} ${number}`}
            haptic="choice"
            style={[styles.cell, number === chosen && { backgroundColor: colours.accent }]}
            onPress={() => onChoose(number)}
          >
            <Text variant="label" colour={number === chosen ? 'onFill' : 'text'}>
              {number}
            </Text>
          </Press>
        ))}
      </View>
    </Section>
  );
}

interface TimeChooserProps {
  /** `21:30`, or empty. */
  clock: string;
  onChange(clock: string): void;
  onDone(): void;
}

export function TimeChooser({ clock, onChange, onDone }: TimeChooserProps) {
  const [hour, minute] = clock ? clock.split(':') : [];
  return (
    <>
      <NumberGrid
        title="Hour"
        numbers={HOURS}
        chosen={hour}
        onChoose={(chosen) => onChange(`${chosen}:${minute ?? '00'}`)}
      />
      <NumberGrid
        title="Minute"
        numbers={MINUTES}
        chosen={minute}
        onChoose={(chosen) => {
          onChange(`${hour ?? USUAL_HOUR}:${chosen}`);
          onDone();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', borderRadius: radius.md },
});
