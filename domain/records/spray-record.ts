import Type from 'typebox';
import { Instant, nullable, shape, ShortText } from './parts';

export const windDirections = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** What an audit asks of an actual beyond its date, area and rates. All of it may be left blank. */
const SprayRecord = shape({
  startedAt: nullable(Instant),
  endedAt: nullable(Instant),
  crop: ShortText,
  growthStage: ShortText,
  target: ShortText,
  applicator: ShortText,
  licenceNumber: ShortText,
  equipment: ShortText,
  windSpeedKmh: nullable(Type.Number({ minimum: 0, maximum: 300 })),
  windDirection: nullable(Type.Enum(windDirections)),
  temperatureC: nullable(Type.Number({ minimum: -60, maximum: 70 })),
});
export type SprayRecord = Type.Static<typeof SprayRecord>;

export const auditProperties = { spray: nullable(SprayRecord) };
