/** The one place that uses react-native-paper-dates. Its scrolling calendar is the one whose targets fit a thumb. */
import { addYears } from 'date-fns/addYears';
import { isMatch } from 'date-fns/isMatch';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { space } from '../theme';
import { calendarDay, dateOfDay } from '../utils/placeTime';
import { Button, Column, Field, Inline, Text } from './ui';

const SHARED = { locale: 'en-GB', startWeekOnMonday: true, startYear: 1940, endYear: 2099 };

/** The library dims its month captions and sets its days small, so it gets a stronger ink and our body type. */
function Frame({ children }: { children: ReactNode }) {
  const paper = usePaperTheme();
  const theme = {
    ...paper,
    colors: { ...paper.colors, onSurfaceVariant: paper.colors.onSurface },
    fonts: { ...paper.fonts, bodySmall: paper.fonts.bodyLarge },
  };
  return (
    <View style={styles.frame}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </View>
  );
}

/** The way in by keyboard: the calendar replaces its months as focus scrolls them, so Tab never reaches a day. */
function TypedDate({ label, onChoose }: { label: string; onChoose(date: string): void }) {
  const [text, setText] = useState('');
  const [wrong, setWrong] = useState(false);
  function change(typed: string) {
    setText(typed);
    const real = /^(19|20)\d\d-\d\d-\d\d$/.test(typed) && isMatch(typed, 'yyyy-MM-dd');
    setWrong(!real && typed.length >= 10);
    if (real) onChoose(typed);
  }
  return (
    <Field
      label={label}
      placeholder="yyyy-mm-dd"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={text}
      error={wrong ? 'Enter a date like 2027-10-31.' : undefined}
      onChangeText={change}
      onSubmitEditing={() => setWrong(true)}
    />
  );
}

export function DayCalendar({ date, onChoose }: { date: string; onChoose(date: string): void }) {
  const [opensAt, setOpensAt] = useState(() => (date ? calendarDay(date) : new Date()));
  const jump = (years: number) => {
    const target = addYears(opensAt, years);
    const year = target.getFullYear();
    return (
      <Button
        title={String(year)}
        label={`Jump to ${year}`}
        icon={years < 0 ? 'chevron-up' : 'chevron-down'}
        look="bare"
        size="small"
        disabled={year < SHARED.startYear || year > SHARED.endYear}
        onPress={() => setOpensAt(target)}
      />
    );
  };
  return (
    <View>
      <View style={styles.typed}>
        <TypedDate label="Type a date, or choose one below" onChoose={onChoose} />
      </View>
      <Frame>
        <Calendar
          {...SHARED}
          key={opensAt.getTime()}
          mode="multiple"
          date={opensAt}
          dates={date ? [calendarDay(date)] : []}
          onChange={({ datePressed }) => onChoose(dateOfDay(datePressed))}
        />
      </Frame>
      <Inline style={styles.years}>
        {jump(-1)}
        <Text variant="small" colour="muted" centred>
          Scroll for more months
        </Text>
        {jump(1)}
      </Inline>
    </View>
  );
}

export interface DateRange {
  from?: string;
  to?: string;
}

export function RangeCalendar({ from, to, onChange }: DateRange & { onChange(range: DateRange): void }) {
  const span = (one?: string, other?: string) => {
    const [first, last] = [one, other].filter(Boolean).sort();
    onChange({ from: first, to: last });
  };
  return (
    <>
      <Inline style={styles.ends}>
        <Column grow>
          <TypedDate label="First day" onChoose={(day) => span(day, to)} />
        </Column>
        <Column grow>
          <TypedDate label="Last day" onChoose={(day) => span(from, day)} />
        </Column>
      </Inline>
      <Frame>
        <Calendar
          {...SHARED}
          mode="range"
          startDate={from ? new Date(calendarDay(from).setHours(0)) : undefined}
          endDate={to ? calendarDay(to) : undefined}
          onChange={({ startDate, endDate }) =>
            onChange({ from: startDate && dateOfDay(startDate), to: endDate && dateOfDay(endDate) })
          }
        />
      </Frame>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven days need the sheet's whole width.
  frame: { height: 400, marginHorizontal: -space.gutter, overflow: 'hidden' },
  typed: { marginBottom: space.sm },
  ends: { alignItems: 'flex-start' },
  years: { justifyContent: 'space-between' },
});
