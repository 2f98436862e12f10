/** The one place that uses react-native-paper-dates. Its scrolling calendar is the one whose targets fit a thumb. */
import { addYears } from 'date-fns/addYears';
import { isMatch } from 'date-fns/isMatch';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { space, useTheme } from '../theme';
import { enlarged } from '../theme/textScale';
import { calendarDay, dateOfDay } from '../utils/placeTime';
import { CalendarDays } from './CalendarButton';
import { Button, Column, Field, Inline, Text } from './ui';

const SHARED = { locale: 'en-GB', startWeekOnMonday: true, startYear: 1940, endYear: 2099 };

/** The library dims its month captions and sets its days small, so it gets a stronger ink and our body type. */
function Frame({ children, ...days }: DateRange & { opensAt: string; children: ReactNode }) {
  // Seven days share the width, so the library lets their text grow by half at most.
  const scale = Math.min(useTheme().textScale, 1.5);
  // The library measures its width only once.
  const { width } = useWindowDimensions();
  const paper = usePaperTheme();
  const font = {
    ...paper.fonts.bodyLarge,
    ...enlarged(paper.fonts.bodyLarge, scale),
  } as typeof paper.fonts.bodyLarge;
  const theme = {
    ...paper,
    colors: { ...paper.colors, onSurfaceVariant: paper.colors.onSurface },
    fonts: { ...paper.fonts, bodySmall: font, titleSmall: font },
  };
  return (
    <View key={width} style={styles.frame}>
      <ThemeProvider theme={theme}>
        <CalendarDays value={days}>{children}</CalendarDays>
      </ThemeProvider>
    </View>
  );
}

/** The way in by keyboard: the calendar replaces its months as they scroll, so focus cannot walk its days. */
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
      <Frame from={date} opensAt={dateOfDay(opensAt)}>
        <Calendar
          {...SHARED}
          key={opensAt.getTime()}
          mode="multiple"
          date={opensAt}
          dates={date ? [calendarDay(date)] : []}
          onChange={({ datePressed }) => onChoose(dateOfDay(datePressed))}
        />
      </Frame>
      <Inline wrap style={styles.years}>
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
  const [opensAt] = useState(() => from ?? dateOfDay(new Date()));
  const half = { flexGrow: 1, flexBasis: 120 * useTheme().textScale };
  const span = (one?: string, other?: string) => {
    const [first, last] = [one, other].filter(Boolean).sort();
    onChange({ from: first, to: last });
  };
  return (
    <>
      <Inline wrap style={styles.ends}>
        <Column style={half}>
          <TypedDate label="First day" onChoose={(day) => span(day, to)} />
        </Column>
        <Column style={half}>
          <TypedDate label="Last day" onChoose={(day) => span(from, day)} />
        </Column>
      </Inline>
      <Frame from={from} to={to} opensAt={opensAt}>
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
