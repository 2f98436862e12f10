/** What the calendar library draws its days and month captions with: see calendarSwap.js. */
import { format } from 'date-fns/format';
import { createContext, type ReactNode, use } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { dateOfDay } from '../utils/placeTime';
import { Press } from './ui';

/** The chosen days, `from` to `to`, and the day that the calendar opened at. */
export const CalendarDays = createContext<{ from?: string; to?: string; opensAt?: string }>({});

interface CalendarButtonProps {
  /** A day's ends in its year, month from 0, and day. A month's caption has none. */
  testID?: string;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function CalendarButton({ testID, onPress, style, children }: CalendarButtonProps) {
  const { from, to = from, opensAt } = use(CalendarDays);
  if (!testID) {
    return (
      <View accessible role="heading" style={style}>
        {children}
      </View>
    );
  }
  const [year = 0, month = 0, day = 1] = testID.split('-').slice(-3).map(Number);
  const noon = new Date(year, month, day, 12);
  const date = dateOfDay(noon);
  return (
    <Press
      label={format(noon, 'EEEE d MMMM yyyy')}
      role="checkbox"
      aria-checked={Boolean(from && to && from <= date && date <= to)}
      // The months never end, so with a stop on every day Tab would never get out. Dates can be typed.
      tabIndex={Platform.OS === 'web' && date !== opensAt ? -1 : undefined}
      haptic="choice"
      onPress={onPress}
      style={style}
    >
      {children}
    </Press>
  );
}
