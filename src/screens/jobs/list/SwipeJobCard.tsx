import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import type { Job } from '../../../../domain/records';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { colours, radii, sizes, space } from '../../../theme';
import { useJobActions, type JobAction, type JobSheet } from '../actions/useJobActions';
import { JobCard } from '../JobCard';

const ACTION_WIDTH = sizes.touch * 2 + space.sm;

// The package's types predate React 18, which stopped assuming that a component takes children.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: ReactNode;
  }
}

/** A job whose next step and whose removal lie behind a swipe. Its menu button offers the same, and the rest. */
export const SwipeJobCard = memo(function SwipeJobCard({
  job,
  openSheet,
}: {
  job: Job;
  openSheet(sheet: JobSheet): void;
}) {
  const { t } = useTranslation();
  const row = useRef<SwipeRow<Job>>(null);
  const [swiped, setSwiped] = useState(false);
  const all = useJobActions(job, openSheet);
  const actions = (['next', 'danger'] as const).flatMap((kind) => all.find((action) => action.kind === kind) ?? []);
  const width = actions.length * (ACTION_WIDTH + space.sm);
  // The list reuses rows, and one must not stay open for another job.
  useEffect(() => row.current?.closeRowWithoutAnimation(), [job.id]);

  return (
    <SwipeRow
      ref={row}
      disableRightSwipe
      disableLeftSwipe={!actions.length}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      rightOpenValue={-width}
      stopRightSwipe={-width}
      swipeToOpenPercent={25}
      directionalDistanceChangeThreshold={space.md}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={() => setSwiped(true)}
      onRowDidClose={() => setSwiped(false)}
    >
      <View style={styles.behind}>
        {swiped &&
          actions.map((action) => (
            <SwipeButton key={action.label} action={action} onPressed={() => row.current?.closeRow()} />
          ))}
      </View>
      <View style={swiped && styles.held}>
        <JobCard
          job={job}
          aside={
            <IconButton
              icon="ellipsis-vertical"
              colour={colours.muted}
              label={t('jobs.actions.more')}
              onPress={() => openSheet({ kind: 'menu', jobId: job.id })}
            />
          }
        />
      </View>
    </SwipeRow>
  );
});

function SwipeButton({ action, onPressed }: { action: JobAction; onPressed(): void }) {
  const [press] = useAction(() => {
    onPressed();
    return action.run();
  });
  return (
    <Tappable onPress={() => press()} style={[styles.button, action.kind === 'danger' && styles.danger]}>
      <Icon name={action.icon} colour={colours.onDark} />
      <Text kind="tiny" colour="onDark" centred>
        {action.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  // Otherwise a browser takes the end of a drag for a click on the card.
  held: { pointerEvents: 'none', userSelect: 'none' },
  button: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.md,
    backgroundColor: colours.primary,
  },
  danger: { backgroundColor: colours.error },
});
