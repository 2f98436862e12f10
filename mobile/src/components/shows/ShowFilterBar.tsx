import { lazy, Suspense, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ShowFilters } from '../../store/features/shows';
import { space } from '../../theme';
import { dayLabel } from '../../utils/placeTime';
import type { DateRange } from '../Calendars';
import { Button, Chip, Sheet, Skeleton } from '../ui';

const RangeCalendar = lazy(async () => ({ default: (await import('../Calendars')).RangeCalendar }));

const NIGHTS = [
  ['tonight', 'Tonight'],
  ['weekend', 'This weekend'],
] as const;
const PEOPLE = [
  ['mine', 'My plans'],
  ['connections', 'Connections going'],
] as const;

const rangeLabel = ({ from, to }: DateRange) =>
  from && (to && to !== from ? `${dayLabel(from)} – ${dayLabel(to)}` : dayLabel(from));

export function ShowFilterBar({
  filters,
  onChange,
}: {
  filters: ShowFilters;
  onChange(filters: ShowFilters): void;
}) {
  const [choosing, setChoosing] = useState(false);
  const [range, setRange] = useState<DateRange>({});
  const dates = rangeLabel(filters);

  // A night and a range of dates both say when, so each replaces the other.
  const setWhen = ({ when, from, to = from }: ShowFilters) => onChange({ ...filters, when, from, to });

  function applyRange(chosen: DateRange) {
    setWhen(chosen);
    setChoosing(false);
  }

  const footer = (
    <>
      <Button
        title={range.from ? `Show ${rangeLabel(range)}` : 'Tap a First and Last Day'}
        disabled={!range.from}
        onPress={() => applyRange(range)}
      />
      {dates ? <Button title="Any Date" look="bare" onPress={() => applyRange({})} /> : null}
    </>
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          title={dates ?? 'Dates'}
          icon="calendar-outline"
          selected={Boolean(dates)}
          onPress={() => {
            setRange({ from: filters.from, to: filters.to });
            setChoosing(true);
          }}
        />
        {NIGHTS.map(([when, title]) => (
          <Chip
            key={when}
            title={title}
            selected={filters.when === when}
            onPress={() => setWhen(filters.when === when ? {} : { when })}
          />
        ))}
        {PEOPLE.map(([flag, title]) => (
          <Chip
            key={flag}
            title={title}
            selected={Boolean(filters[flag])}
            onPress={() => onChange({ ...filters, [flag]: filters[flag] ? undefined : true })}
          />
        ))}
      </ScrollView>
      <Sheet visible={choosing} title="Dates" footer={footer} onClose={() => setChoosing(false)}>
        <Suspense fallback={<Skeleton count={1} height={380} />}>
          <RangeCalendar {...range} onChange={setRange} />
        </Suspense>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: 8, paddingHorizontal: space.gutter },
});
