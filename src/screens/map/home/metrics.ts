const moneyMetrics = ['costToDate', 'plannedMargin', 'actualMargin'] as const;
type MoneyMetric = (typeof moneyMetrics)[number];

/** What fields are coloured and ranked by. */
export type Metric = 'crop' | 'yield' | 'jobsDue' | MoneyMetric;

/** Whether money is compared for each hectare or acre, or for the whole field. */
export type Basis = 'perArea' | 'total';

export const isMoney = (metric: Metric): metric is MoneyMetric => moneyMetrics.some((each) => each === metric);

const metrics: Metric[] = ['crop', 'yield', 'costToDate', 'jobsDue', 'plannedMargin', 'actualMargin'];

export const metricsFor = (seesMoney: boolean) => metrics.filter((metric) => seesMoney || !isMoney(metric));
