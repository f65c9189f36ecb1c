import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeed } from '../../../domain/labels/facts';
import { registerOrders, type RegisterFilter } from '../../../domain/reports/register';
import { byName } from '../../../domain/search';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { DateBox } from '../../components/DateBox';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useSeason, useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';

const ALL = 'all';

interface Props {
  filter: RegisterFilter;
  onChange(filter: RegisterFilter): void;
  onClose(): void;
}

export function RegisterFilterSheet({ filter, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { seasons } = useSeason();
  const fields = useTable('field');
  const jobs = useTable('job');
  const form = useForm(filter, ({ from, to }) => ({
    to: !!from && !!to && to < from && t('audit.register.backwards'),
  }));
  // Taken from the records, since a product that has left the catalogue is still in the register.
  const products = useMemo(() => {
    const lines = jobs
      .all()
      .flatMap((job) => (job.stage === 'actual' ? job.lines.filter((line) => !isSeed(line)) : []));
    const names = new Map(lines.map((line) => [line.productId, line.product?.name ?? '']));
    return Array.from(names, ([id, name]) => ({ id, name })).sort(byName);
  }, [jobs]);

  const oneOf = (key: 'seasonId' | 'fieldId' | 'productId', all: string, records: { id: string; name: string }[]) => ({
    options: [{ value: ALL, label: all }, ...records.map(({ id, name }) => ({ value: id, label: name }))],
    value: form.values[key] ?? ALL,
    onChange: (id: string) => form.set({ [key]: id === ALL ? null : id }),
  });
  // Dates usually stand in for a season. Left together, the season would silently cut the range short.
  const dated = (key: 'from' | 'to') => ({
    ...form.bind(key),
    onChange: (date: string | null) => form.set({ [key]: date, ...(date && { seasonId: null }) }),
  });

  function apply() {
    if (!form.validate()) return;
    onChange(form.values);
    onClose();
  }

  return (
    <Sheet
      title={t('audit.register.filter')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={apply} />}
    >
      <Choice label={t('audit.facts.seasonId')} {...oneOf('seasonId', t('audit.register.allSeasons'), seasons)} />
      <Choice
        label={t('audit.facts.fieldIds')}
        {...oneOf('fieldId', t('audit.register.allFields'), [...fields.all()].sort(byName))}
      />
      <Choice label={t('audit.paper.product')} {...oneOf('productId', t('audit.register.allProducts'), products)} />
      <DateBox optional label={t('audit.register.from')} {...dated('from')} />
      <DateBox optional label={t('audit.register.to')} {...dated('to')} />
      <Labelled label={t('audit.register.order')}>
        <Row wrap role="radiogroup" aria-label={t('audit.register.order')}>
          {registerOrders.map((order) => (
            <Chip
              key={order}
              role="radio"
              label={t(`audit.register.orders.${order}`)}
              chosen={order === form.values.order}
              onPress={() => form.set({ order })}
            />
          ))}
        </Row>
      </Labelled>
    </Sheet>
  );
}
