import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Panel } from '../../../components/Panel';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

interface Props<T> {
  icon: IconName;
  title: string;
  empty: string;
  items: readonly T[];
  render(item: T): ReactNode;
}

/** The first few of a list, and more on request. */
export function ShortList<T extends { id: string }>({ icon, title, empty, items, render }: Props<T>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Panel icon={icon} title={title} hint={items.length ? undefined : empty}>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{render(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button look="plain" label={t('farm.overview.more')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Panel>
  );
}
