import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeedUnit } from '../../../domain/products/units';
import type { TankPlan } from '../../../domain/tank-mix/plan';
import { isConcentration } from '../../../domain/units';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row, Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { NumberBox } from '../../components/TextBox';
import { Tick } from '../../components/Tick';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { addLine, ProductLines } from '../catalogue/ProductLines';
import { ProductPicker } from '../catalogue/ProductPicker';
import { readRate } from '../catalogue/RateInput';
import { TankResults } from './TankResults';
import { useTankMix, type TankMix } from './useTankMix';

export type TankMixParams = { jobId?: string } | undefined;

export function TankMixScreen({ route: { params } }: ScreenProps<TankMixParams>) {
  const { t } = useTranslation();
  const job = useTable('job').get(params?.jobId);
  const mix = useTankMix(job);
  // Someone who opens a job's mix wants the answer first. The order then stays put while they type.
  const [answerFirst] = useState(!!mix.plan || (mix.keptOut.length > 0 && !mix.mixed.length));

  return (
    <Page
      title={t('tankMix.title')}
      subtitle={job?.title}
      footer={!answerFirst && mix.plan && <Summary plan={mix.plan} />}
    >
      {answerFirst && <TankResults mix={mix} />}
      <Panel icon="water-outline" title={t('tankMix.setUp')} hint={job && t('tankMix.fromJob')}>
        <NumberBox label={t('tankMix.tankSize')} {...mix.bind('tankL')} />
        {mix.sprayers.length > 0 && (
          <Row wrap>
            {mix.sprayers.map(({ id, name, tankSizeL }) => (
              <Chip
                key={id}
                label={name}
                chosen={tankSizeL === mix.tankL}
                onPress={() => mix.enter('tankL', tankSizeL)}
              />
            ))}
          </Row>
        )}
        <Row>
          <NumberBox fill label={t('tankMix.waterRate')} {...mix.bind('waterRateLha')} />
          <NumberBox fill label={t('tankMix.area')} {...mix.bind('areaHa')} />
        </Row>
      </Panel>
      <MixProducts mix={mix} />
      {!answerFirst && <TankResults mix={mix} />}
    </Page>
  );
}

/** Keeps the answer in view while the amounts are below the inputs. */
function Summary({ plan }: { plan: TankPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack fill role="status">
      <Text kind="strong" colour="primary" centred>
        {t('tankMix.summary', { count: plan.tanks, area: format.area(plan.full.areaHa) })}
      </Text>
    </Stack>
  );
}

function MixProducts({ mix: { lines, setLines, waterRateLha, crops, keptOut } }: { mix: TankMix }) {
  const { t } = useTranslation();
  const format = useFormat();

  function addOther() {
    const name = t('tankMix.otherProduct', { number: (lines.at(-1)?.key ?? 0) + 1 });
    setLines(
      addLine(lines, { id: '', name, unit: format.unitSystem === 'metric' ? 'L/ha' : 'fl oz/ac', seedsPerBag: null }),
    );
  }

  return (
    <Panel icon="flask-outline" title={t('catalogue.products')}>
      <ProductLines
        lines={lines}
        onChange={setLines}
        waterRateLha={waterRateLha}
        crops={crops}
        errorOf={(line) => readRate(format, line).error}
        extra={(line, change) =>
          !isSeedUnit(line.unit) &&
          !isConcentration(line.unit) && (
            <Tick
              label={t('tankMix.inTank')}
              value={line.inTank ?? !keptOut.some(({ key }) => key === line.key)}
              onChange={(inTank) => change({ inTank })}
            />
          )
        }
      />
      <ProductPicker onPick={(product) => setLines(addLine(lines, product))} />
      <Button look="plain" icon="add" label={t('tankMix.addOther')} onPress={addOther} />
    </Panel>
  );
}
