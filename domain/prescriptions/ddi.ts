/** The ISOBUS data dictionary's setpoints per area, and how many of each one's steps make one `unit`. */
export const setpoints = [
  { ddi: '0001', unit: 'L/ha', steps: 10_000, decimals: 2 },
  { ddi: '0006', unit: 'kg/ha', steps: 100, decimals: 2 },
  { ddi: '000B', unit: 'seeds/ha', steps: 0.1, decimals: 0 },
] as const;
type Setpoint = (typeof setpoints)[number];

export const rateOfSteps = (raw: number, { steps }: Setpoint) => (steps < 1 ? Math.round(raw / steps) : raw / steps);

/** Values are signed 32-bit integers. */
export const MAX_STEPS = 2 ** 31 - 1;
