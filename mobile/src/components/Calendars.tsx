/** The one place that uses react-native-paper-dates. Its scrolling calendar is the one whose targets fit a thumb. */
import { addYears } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { space } from '../theme';
import { calendarDay, dateOfDay } from '../utils/placeTime';
import { Button, Inline } from './ui';

const SHARED = { locale: 'en-GB', startWeekOnMonday: true, startYear: 1940, endYear: 2099 };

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
      <View style={styles.frame}>
        <Calendar
          {...SHARED}
          key={opensAt.getTime()}
          mode="multiple"
          date={opensAt}
          dates={date ? [calendarDay(date)] : []}
          onChange={({ datePressed }) => onChoose(dateOfDay(datePressed))}
        />
      </View>
      <Inline style={styles.years}>
        {jump(-1)}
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
    <View style={styles.frame}>
      <Calendar
        {...SHARED}
        mode="range"
        startDate={from ? new Date(calendarDay(from).setHours(0)) : undefined}
        endDate={to ? calendarDay(to) : undefined}
        onChange={({ startDate, endDate }) =>
          onChange({ from: startDate && dateOfDay(startDate), to: endDate && dateOfDay(endDate) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days need the sheet's whole width.
  frame: { height: 400, marginHorizontal: -space.gutter, overflow: 'hidden' },
  years: { justifyContent: 'space-between' },
});
