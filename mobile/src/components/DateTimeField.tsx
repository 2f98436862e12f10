import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayLabel, readClock } from '../utils/placeTime';
import { TimeChooser } from './TimeChooser';
import { ChoiceField, Column, ErrorText, Field, IconButton, Inline, Sheet, Skeleton, Text } from './ui';

const DayCalendar = lazy(async () => ({ default: (await import('./Calendars')).DayCalendar }));

interface DateTimeFieldProps {
  /** Names both parts: "Start" gives "Start date" and "Start time". */
  label: string;
  /** A wall-clock time, `2027-10-31T21:00`. Either half is empty until it is chosen, and the whole if both are. */
  value?: string | null;
  onChange(value: string): void;
  error?: string;
  hint?: string;
}

export function DateTimeField({ label, value, onChange, error, hint }: DateTimeFieldProps) {
  const [date = '', clock = ''] = (value ?? '').slice(0, 16).split('T');
  const [choosing, setChoosing] = useState<'date' | 'time'>();
  const close = () => setChoosing(undefined);
  const [typing, setTyping] = useState(false);
  const [typed, setTyped] = useState(clock);
  // What was typed stays as typed, until the form sets another time.
  const text = (readClock(typed) ?? '') === clock ? typed : clock;
  const unreadable = text.trim() !== '' && !clock;
  const problem = unreadable && (error || !typing) ? 'Enter a time like 21:30.' : error;

  function change(newDate: string, newText: string) {
    setTyped(newText);
    onChange(newDate || newText.trim() ? `${newDate}T${readClock(newText) ?? ''}` : '');
  }

  return (
    <Column gap="xs">
      <Inline wrap style={styles.parts}>
        <View style={styles.date}>
          <ChoiceField
            label={`${label} date`}
            icon="calendar-outline"
            placeholder="Choose"
            value={date && dayLabel(date)}
            onPress={() => setChoosing('date')}
          />
        </View>
        <View style={styles.time}>
          <Field
            label={`${label} time`}
            placeholder="hh:mm"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            aria-invalid={Boolean(problem)}
            trailing={
              <IconButton
                icon="time-outline"
                label={`Pick the ${label.toLowerCase()} time`}
                colour="secondary"
                onPress={() => setChoosing('time')}
              />
            }
            value={text}
            onChangeText={(newText) => change(date, newText)}
            onFocus={() => setTyping(true)}
            onBlur={() => {
              setTyping(false);
              setTyped(clock || text);
            }}
          />
        </View>
      </Inline>
      <ErrorText>{problem}</ErrorText>
      {hint && !problem ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
      <Sheet visible={choosing === 'date'} title={`${label} date`} onClose={close}>
        <Suspense fallback={<Skeleton count={1} height={424} />}>
          <DayCalendar
            date={date}
            onChoose={(chosen) => {
              change(chosen, text);
              close();
            }}
          />
        </Suspense>
      </Sheet>
      <Sheet visible={choosing === 'time'} title={`Pick the ${label.toLowerCase()} time`} onClose={close}>
        <TimeChooser clock={clock} onChange={(chosen) => change(date, chosen)} onDone={close} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  date: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 130 },
});
