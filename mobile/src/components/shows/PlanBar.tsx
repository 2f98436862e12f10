import { type Show, showPhase } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isCounted, listingWrite, type Plan, planWrite } from '../../store/features/plans';
import { useAppDispatch, useAppSelector, useMe } from '../../store/hooks';
import { radius, useTheme } from '../../theme';
import { Button, Icon, type IconName, Inline, Press, Sheet, Text } from '../ui';

interface Choice {
  status: Plan['status'];
  title: string;
  icon?: IconName;
}

function choicesFor(show: Show, now: number): Choice[] {
  const over = showPhase(show, now) === 'over';
  const leave: Choice[] = show.myStatus ? [{ status: null, title: over ? "Didn't Go" : 'Not Going' }] : [];
  if (show.cancelled) return leave;
  if (over) return [{ status: 'attended', title: 'I Went', icon: 'book-outline' }, ...leave];
  // Meeting someone at a running show has already marked it attended.
  const going = show.myStatus === 'attended' ? 'attended' : 'going';
  return [
    { status: going, title: 'Going', icon: 'ticket-outline' },
    { status: 'interested', title: 'Interested', icon: 'star-outline' },
    ...leave,
  ];
}

export function PlanBar({ show, now }: { show: Show; now: number }) {
  const dispatch = useAppDispatch();
  const { colours } = useTheme();
  const { listedAtShows } = useMe().settings;
  const answered = useAppSelector(listingWrite.selectQueued).length > 0 || listedAtShows !== null;
  const [asking, setAsking] = useState(false);

  function choose(status: Plan['status']) {
    if (status === show.myStatus) return;
    void dispatch(planWrite.submit({ show, status }));
    if (status === 'going' && !answered) setAsking(true);
  }

  function answer(listed: boolean) {
    void dispatch(listingWrite.submit({ listedAtShows: listed }));
    setAsking(false);
  }

  return (
    <>
      <Inline wrap role="radiogroup" aria-label="Your plan" style={styles.bar}>
        {choicesFor(show, now).map(({ status, title, icon }) => {
          const checked = status === show.myStatus;
          const invites = !show.myStatus && isCounted(status);
          const ink = checked ? 'onFill' : invites ? 'accent' : 'secondary';
          const edge = colours[checked || invites ? 'accent' : 'border'];
          const fill = checked ? edge : invites ? colours.accentTint : undefined;
          return (
            <Press
              key={title}
              role="radio"
              label={title}
              aria-checked={checked}
              haptic="choice"
              onPress={() => choose(status)}
              style={[styles.choice, { borderColor: edge, backgroundColor: fill }]}
            >
              {icon && (checked || !show.myStatus) && (
                <Icon name={checked ? 'checkmark' : icon} size={18} colour={ink} />
              )}
              <Text variant="label" colour={ink}>
                {title}
              </Text>
            </Press>
          );
        })}
      </Inline>
      <Sheet
        visible={asking}
        title="Let other fans see you?"
        onClose={() => setAsking(false)}
        footer={
          <>
            <Button title="Show My Name and Photo" onPress={() => answer(true)} />
            <Button title="Only My Connections" look="outlined" onPress={() => answer(false)} />
          </>
        }
      >
        <Text colour="secondary">
          Your connections see the shows you go to. Other fans only see you in the count, unless you let them
          see your name and photo until each show ends. You can change this in Settings.
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
});
