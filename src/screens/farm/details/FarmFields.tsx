import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FarmOptions } from '../../../../domain/account';
import type { Field } from '../../../../domain/records';
import { Choice, type Option } from '../../../components/Choice';
import { FetchState } from '../../../components/FetchState';
import { Panel } from '../../../components/Panel';
import { TextBox } from '../../../components/TextBox';
import { useFetched } from '../../../hooks/useFetched';
import { languageOf } from '../../../i18n';
import { PlacePanel } from './PlacePanel';
import type { useFarmForm } from './useFarmForm';

/** A phone may know its zone by a name that the server's list spells another way. */
const including = (value: string | null, options: Option<string>[] = []) =>
  !value || options.some((option) => option.value === value) ? options : [{ value, label: value }, ...options];

interface Props {
  form: ReturnType<typeof useFarmForm>;
  fields?: readonly Field[];
  /** Further inputs, after the name. */
  children?: ReactNode;
}

export function FarmFields({ form, fields, children }: Props) {
  const { t, i18n } = useTranslation();
  const options = useFetched<FarmOptions>(`/farm-options?locale=${languageOf(i18n.language)}`);
  return (
    <>
      {!!options.error && <FetchState of={options} />}
      <Panel icon="home-outline" title={t('farm.details')}>
        <TextBox label={t('farm.name')} autoCapitalize="words" {...form.bind('name')} />
        {children}
        <Choice
          searchable
          label={t('farm.timeZone')}
          hint={t('farm.timeZoneHint')}
          options={including(form.values.timeZone, options.data?.timeZones)}
          {...form.bind('timeZone')}
        />
        <Choice
          searchable
          label={t('farm.currency')}
          hint={t('farm.currencyHint')}
          options={including(form.values.currency, options.data?.currencies)}
          {...form.bind('currency')}
        />
      </Panel>
      <PlacePanel fields={fields} {...form.bind('place')} />
    </>
  );
}
