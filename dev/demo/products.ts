import type { Payload } from '../../domain/records';

/** All fictional, names and rates alike. */
// prettier-ignore
export const products = {
  knockdown: { name: 'Clearfallow 450', activeIngredient: 'Fallosate 450 g/L', unit: 'L/ha', labelMinRate: 1, labelMaxRate: 2, costPerUnit: 7.8, costUnit: 'L', registrationNumber: 'DEMO-1001', modeOfAction: 'H9', reentryHours: 12 },
  broadleaf: { name: 'Thistlebane', activeIngredient: 'Carduron 600 g/L', unit: 'mL/ha', labelMinRate: 350, labelMaxRate: 700, costPerUnit: 21, costUnit: 'L', registrationNumber: 'DEMO-1002', modeOfAction: 'H4', reentryHours: 24 },
  fungicide: {
    name: 'Rustward 250', activeIngredient: 'Puccinazole 250 g/L', unit: 'mL/ha', labelMinRate: 250, labelMaxRate: 500, costPerUnit: 38, costUnit: 'L', registrationNumber: 'DEMO-1003', modeOfAction: 'F3', reentryHours: 48,
    cropLabels: [
      { crop: 'Wheat', minRate: 250, maxRate: 500, seasonMax: 1000, maxUses: 3, withholdingDays: 28 },
      { crop: 'Barley', minRate: 250, maxRate: 400, seasonMax: 800, maxUses: 2, withholdingDays: 35 },
    ],
  },
  insecticide: { name: 'Aphistop WG', activeIngredient: 'Myzicarb 500 g/kg', unit: 'g/ha', labelMinRate: 150, labelMaxRate: 300, costPerUnit: 62, costUnit: 'kg', registrationNumber: 'DEMO-1004', modeOfAction: 'I1A', reentryHours: 24 },
  wetter: { name: 'Leafgrip Wetter', activeIngredient: 'Non-ionic surfactant', unit: '% v/v', labelMinRate: 0.1, labelMaxRate: 0.5, costPerUnit: 6.5, costUnit: 'L', reentryHours: 0 },
  nitrogen: { name: 'Greenlift 46', activeIngredient: 'Nitrogen 46%', unit: 'kg/ha', reentryHours: 0, costPerUnit: 720, costUnit: 't' },
  starter: { name: 'Rootstart 10-22', activeIngredient: 'Nitrogen 10%, phosphorus 22%', unit: 'kg/ha', reentryHours: 0, costPerUnit: 1050, costUnit: 't' },
  seed: { name: 'Goldtassel 108 seed corn', unit: 'seeds/ha', seedsPerBag: 80_000, reentryHours: 0, costPerUnit: 410, costUnit: 'bags' },
} satisfies Record<string, Partial<Payload<'product'>>>;
