import { sumBy } from '../../../../domain/lists';
import { farmTotal, yieldsByCrop, type FieldEconomics, type MoneyFigure } from '../../../../domain/money/economics';
import { yieldUnit } from '../../../../domain/money/yield';
import type { CsvValue } from '../../../../domain/reports/csv';
import type { Block, Paper } from '../../../../domain/reports/paper';
import { createEconomicsFormat } from '../../economics/economics-format';
import { joined, letterhead, rounded, type Desk } from './desk';

const figures: MoneyFigure[] = [
  'plannedRevenue',
  'plannedCost',
  'plannedMargin',
  'actualRevenue',
  'costToDate',
  'actualMargin',
];

export function marginPaper(fields: FieldEconomics[], seasonName: string, desk: Desk): Paper {
  const { t, format, farm } = desk;
  const economics = createEconomicsFormat(t, format);
  const areaHa = sumBy(fields, ({ field }) => field.areaHa);
  const title = (figure: MoneyFigure) => t(`economics.figures.${figure}`);

  function money(figure: MoneyFigure, sum: FieldEconomics[MoneyFigure], overHa: number) {
    const worded = figure.endsWith('Margin') ? economics.margin : economics.cost;
    return [worded(sum), sum?.amount ? worded(sum, overHa) : ''];
  }
  function total(figure: MoneyFigure) {
    const { sum, areaHa: overHa, fieldCount } = farmTotal(fields, figure);
    const partial = sum && fieldCount < fields.length;
    return [
      ...money(figure, sum, overHa),
      partial ? t('audit.margin.someFields', { some: fieldCount, all: fields.length }) : '',
    ];
  }
  const notices: Block[] = fields.every(({ costToDate }) => costToDate.complete)
    ? []
    : [{ kind: 'notice', title: t('economics.incompleteTitle'), text: t('economics.incompleteText') }];

  return {
    ...letterhead(desk),
    landscape: true,
    kind: t('audit.margin.title'),
    title: t('audit.margin.title'),
    subtitle: joined([farm.name, seasonName, farm.currency]),
    blocks: [
      ...notices,
      {
        kind: 'facts',
        facts: [
          { label: t('audit.paper.area'), value: format.area(areaHa) },
          ...(['plannedMargin', 'costToDate', 'actualMargin'] as const).map((figure) => {
            const [value = '', , coverage] = total(figure);
            return { label: joined([title(figure), coverage]), value };
          }),
          ...yieldsByCrop(fields).map(({ crop, yieldTHa }) => ({
            label: joined([t('economics.yield'), crop]),
            value: economics.yield(yieldTHa, crop),
          })),
        ],
      },
      { kind: 'heading', text: t('audit.paper.fields'), hint: t('audit.margin.method') },
      {
        kind: 'table',
        columns: [
          { title: t('audit.register.where'), width: 1.7 },
          { title: t('audit.paper.area'), width: 0.8, numeric: true },
          { title: t('economics.yield'), width: 0.85, numeric: true },
          ...figures.map((figure) => ({ title: title(figure), width: 1, numeric: true })),
        ],
        rows: [
          ...fields.map((each) => ({
            cells: [
              [each.field.name, each.crop ?? ''],
              format.area(each.field.areaHa),
              economics.yield(each.yieldTHa, each.crop),
              ...figures.map((figure) => money(figure, each[figure], each.field.areaHa)),
            ],
          })),
          { total: true, cells: [t('audit.paper.total'), format.area(areaHa), '', ...figures.map(total)] },
        ],
      },
    ],
  };
}

export function marginCsv(fields: FieldEconomics[], seasonName: string, { t, format, farm }: Desk): CsvValue[][] {
  const perArea = `${farm.currency}/${format.unitOf('area')}`;
  const heading = [
    t('audit.facts.seasonId'),
    t('audit.facts.fieldIds'),
    t('audit.facts.crop'),
    `${t('audit.paper.area')} (${format.unitOf('area')})`,
    t('economics.yield'),
    t('audit.csv.yieldUnit'),
    ...[farm.currency, perArea].flatMap((unit) =>
      figures.map((figure) => `${t(`economics.figures.${figure}`)} (${unit})`),
    ),
    t('audit.csv.allPriced'),
  ];
  const rows = fields.map((each) => {
    const area = format.shown('area', each.field.areaHa);
    const { unit, tHa } = yieldUnit(format.unitSystem, each.crop);
    return [
      seasonName,
      each.field.name,
      each.crop,
      rounded(area, 4),
      ...(each.yieldTHa === null ? [null, null] : [rounded(each.yieldTHa / tHa, 3), unit]),
      ...[1, area].flatMap((over) => figures.map((figure) => each[figure] && rounded(each[figure].amount / over, 2))),
      each.costToDate.complete ? t('common.yes') : t('common.no'),
    ];
  });
  return [heading, ...rows];
}
