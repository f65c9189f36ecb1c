import { Suspense, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { extentOf } from '../../../domain/geometry/boundary';
import { grown } from '../../../domain/geometry/viewport';
import type { Field } from '../../../domain/records';
import { Busy } from '../../components/Blank';
import { useFarm, useTable } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { FieldPanels } from '../fields/FieldPanels';
import type { MapHandle } from './FieldsMap';
import { ChosenField } from './home/ChosenField';
import { ComparisonHead } from './home/ComparisonHead';
import { type Figures } from './home/FarmFigures';
import { FieldRanking } from './home/FieldRanking';
import { HomeMap } from './home/HomeMap';
import { MapWithSheet, SheetScroller, type SheetHandle } from './home/MapWithSheet';
import { metricsFor, type Basis, type Metric } from './home/metrics';
import { NoFields } from './home/NoFields';
import { useComparison } from './home/useComparison';
import { useShownLayers, type Toggle } from './home/useShownLayers';

export function MapScreen() {
  const { t } = useTranslation();
  const { can } = useFarm();
  const fields = useTable('field');
  const map = useRef<MapHandle>(null);
  const sheet = useRef<SheetHandle>(null);
  const [wanted, setMetric] = useState<Metric>('crop');
  const [basis, setBasis] = useState<Basis>('perArea');
  const [toggles, setToggles] = useState<Toggle[]>(['jobs', 'observations']);
  const [chosenId, setChosenId] = useState<string>();
  const [figures, setFigures] = useState<Figures>();
  const metric = metricsFor(can('seeMoney')).includes(wanted) ? wanted : 'crop';
  const comparison = useComparison(figures, metric, basis, toggles.includes('archived'));
  const layers = useShownLayers(toggles, comparison.rows);
  const chosen = comparison.rows.find(({ id }) => id === chosenId);
  const empty = !fields.all().length;

  const showField = useCallback(({ id, boundary }: Field) => {
    setChosenId(id);
    sheet.current?.lower();
    map.current?.show(grown(extentOf(boundary), 0.4));
  }, []);

  const head = chosen ? (
    <ChosenField row={chosen} metric={metric} onClose={() => setChosenId(undefined)} />
  ) : (
    <ComparisonHead
      comparison={comparison}
      layerLegend={layers.legend}
      onChange={(next) => {
        setMetric(next);
        setToggles(toggles.filter((toggle) => toggle !== 'yield' && toggle !== 'sampling'));
      }}
    />
  );
  const body = chosen ? (
    <SheetScroller key={chosen.id}>
      <Suspense fallback={<Busy />}>
        <FieldPanels field={chosen.field} />
      </Suspense>
    </SheetScroller>
  ) : (
    <FieldRanking
      comparison={comparison}
      basis={basis}
      onChangeBasis={setBasis}
      onSearch={() => sheet.current?.raise()}
      onPressField={showField}
    />
  );

  return (
    <TabPage title={t('common.tabs.map')} body="full">
      <MapWithSheet ref={sheet} head={empty ? <NoFields /> : head} body={empty ? null : body}>
        {(tucked) => (
          <HomeMap
            ref={map}
            tucked={tucked}
            rows={comparison.rows}
            onFigures={setFigures}
            images={layers.images}
            dots={layers.dots}
            chosenId={chosen?.id}
            onChoose={setChosenId}
            toggles={toggles}
            onToggle={setToggles}
          />
        )}
      </MapWithSheet>
    </TabPage>
  );
}
