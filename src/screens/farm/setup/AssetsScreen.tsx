import { useTranslation } from 'react-i18next';
import { assetKinds } from '../../../../domain/records/farm-setup';
import { tankLimitsL } from '../../../../domain/tank-mix/plan';
import { Chip } from '../../../components/Chip';
import { Labelled } from '../../../components/Labelled';
import { Row } from '../../../components/Layout';
import { NumberBox, TextBox } from '../../../components/TextBox';
import { useFarm } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import type { ReadNumber } from '../../../i18n/format';
import { SetupList, type EditorProps } from './SetupList';
import { SetupSheet } from './SetupSheet';

const icons = {
  sprayer: 'water-outline',
  spreader: 'apps-outline',
  seeder: 'leaf-outline',
  harvester: 'basket-outline',
  other: 'construct-outline',
} as const;

export function AssetsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SetupList
      entity="asset"
      icon={icons.other}
      ability="manageResources"
      describe={({ kind, tankSizeL }) => ({
        icon: icons[kind],
        details: [
          t(`farm.asset.kinds.${kind}`),
          tankSizeL !== null && t('farm.asset.holds', { size: format.measure('volume', tankSizeL, 1) }),
        ],
      })}
      Editor={AssetEditor}
    />
  );
}

function AssetEditor({ record, onClose }: EditorProps<'asset'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useFarm();
  const storedTank = format.input(record?.tankSizeL, 'volume');
  const readTank = (typed: string): ReadNumber =>
    typed === storedTank
      ? { value: record?.tankSizeL ?? null }
      : format.readNumber(typed, { kind: 'size', measure: 'volume', ...tankLimitsL });
  const form = useForm({ name: record?.name ?? '', kind: record?.kind ?? 'sprayer', tank: storedTank }, (values) => ({
    name: !values.name.trim() && t('common.required'),
    tank: readTank(values.tank).error,
  }));
  const { name, kind, tank } = form.values;

  const submit = () =>
    save('asset', {
      id: record?.id,
      version: record?.version,
      name: name.trim(),
      kind,
      tankSizeL: readTank(tank).value,
    });

  return (
    <SetupSheet entity="asset" record={record} form={form} onSubmit={submit} onClose={onClose}>
      <TextBox label={t('common.name')} {...form.bind('name')} />
      <Labelled label={t('farm.asset.kind')}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('farm.asset.kind')}>
          {assetKinds.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={t(`farm.asset.kinds.${each}`)}
              chosen={each === kind}
              onPress={() => form.set({ kind: each })}
            />
          ))}
        </Row>
      </Labelled>
      <NumberBox
        label={t('farm.asset.tank')}
        hint={t('farm.asset.tankHint')}
        unit={format.unitOf('volume')}
        {...form.bind('tank')}
      />
    </SetupSheet>
  );
}
