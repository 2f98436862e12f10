/** The one place that uses react-native-paper-dates. Its scrolling calendar is the one whose targets fit a thumb. */
import { addYears } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { space } from '../theme';
import { calendarDay, dateOfDay } from '../utils/placeTime';
import { Button, Inline, Text } from './ui';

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
  return (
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
  );
}

const styles = StyleSheet.create({
  // Seven days need the sheet's whole width.
  frame: { height: 400, marginHorizontal: -space.gutter, overflow: 'hidden' },
  years: { justifyContent: 'space-between' },
});
