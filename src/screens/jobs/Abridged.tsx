import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const AT_FIRST = 6;
const STEP = 50;

/** The rows of a panel. A job can have hundreds of fields, so only the first few are drawn until more are asked for. */
export function Abridged<T>({ items, render }: { items: readonly T[]; render(item: T, index: number): ReactNode }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(items.length - shown, STEP);
  return (
    <>
      {items.slice(0, shown).map(render)}
      {more > 0 && <Button look="plain" label={t('jobs.showMore', { more })} onPress={() => setShown(shown + STEP)} />}
    </>
  );
}
