import { memo, type ReactNode } from 'react';
import { inChunks } from '../../domain/lists';

interface Props<T> {
  items: readonly T[];
  /** As many as take a few milliseconds. */
  atATime: number;
  /** Must remember its results, and have no other effect. */
  work(item: T): unknown;
}

/**
 * Draws nothing, but works through a list that would take longer than a key press may wait. React can pause a
 * transition between components, so each step is one.
 */
function Steps<T>({ items, atATime, work }: Props<T>): ReactNode {
  return inChunks(items, atATime).map((some, step) => <Step key={step} items={some} work={work} />);
}

export const InSteps = memo(Steps) as typeof Steps;

function Step<T>({ items, work }: Omit<Props<T>, 'atATime'>) {
  for (const item of items) work(item);
  return null;
}
