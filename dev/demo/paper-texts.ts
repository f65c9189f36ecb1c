import type { Product } from '../../domain/records';
import type { PaperText } from './papers';

function rates({ labelMinRate, labelMaxRate, unit, cropLabels }: Product) {
  const byCrop = cropLabels.map((label) => `${label.crop}: ${label.minRate} to ${label.maxRate} ${unit}`);
  if (byCrop.length) return byCrop.join('\n');
  return labelMaxRate ? `${labelMinRate} to ${labelMaxRate} ${unit}` : 'Set the rate from a soil or tissue test.';
}

const withholding = ({ cropLabels }: Product) =>
  cropLabels
    .flatMap(({ crop, withholdingDays: days }) => (days ? `${crop}: do not harvest for ${days} days.` : []))
    .join('\n') || 'None when used as directed.';

export const labelText = (product: Product): PaperText => ({
  title: product.name,
  subtitle: `Fictional label. ${product.activeIngredient}`,
  sections: [
    ['Rates', rates(product)],
    ['Mixing', 'Half fill the tank with clean water and start agitating. Add the product, then the rest of the water.'],
    ['Weather', 'Apply in a steady wind of 3 to 15 km/h that blows away from homes, water and other crops.'],
    ['Re-entry', product.reentryHours ? `Keep out for ${product.reentryHours} hours.` : 'No waiting period.'],
    ['Withholding', withholding(product)],
    ['Protection', 'Wear overalls, elbow-length gloves and a face shield while opening and mixing.'],
    ['Storage', 'Keep in the closed original container, locked up and out of the sun.'],
  ],
});

export const safetyText = (product: Product): PaperText => ({
  title: product.name,
  subtitle: 'Fictional safety data sheet',
  colour: [0.7, 0.27, 0.05],
  sections: [
    ['1. Identification', `${product.name}, made by Example Crop Care, a company that does not exist.`],
    ['2. Hazards', 'Irritates the eyes and skin. Harmful to life in water.'],
    ['3. Composition', product.activeIngredient],
    ['4. First aid', 'Eyes: rinse for 15 minutes.\nSkin: wash with soap and water.\nSwallowed: call a doctor.'],
    ['5. Fire', 'Use foam or dry powder. Keep run-off out of drains.'],
    ['6. Spills', 'Contain with sand, shovel into marked drums and wash the area.'],
    ['7. Handling and storage', 'Open in fresh air. Store away from seed, feed and food.'],
    ['8. Personal protection', 'Overalls, chemical-resistant gloves, boots and goggles.'],
    ['9. Disposal', 'Rinse containers three times into the tank, then return them for recycling.'],
  ],
});

export const soilTestText = (fieldName: string): PaperText => ({
  title: 'Soil test report',
  subtitle: `Fictional laboratory. ${fieldName}, 0 to 10 cm`,
  colour: [0.55, 0.38, 0.27],
  sections: [
    ['Acidity', 'pH in calcium chloride: 4.9\nExchangeable aluminium: 3.1%'],
    ['Nutrients', 'Nitrate nitrogen: 18 mg/kg\nPhosphorus: 31 mg/kg\nPotassium: 410 mg/kg\nSulphur: 6 mg/kg'],
    ['Comment', 'The western end is turning acid. Sample it again before the next canola crop.'],
  ],
});

export const calibrationText: PaperText = {
  title: 'Sprayer calibration',
  subtitle: 'Fictional certificate. 36 m boom sprayer',
  colour: [0.43, 0.16, 0.85],
  sections: [
    ['Nozzles', '72 tested at 3 bar. Four were replaced, and all are now within 5% of their rated flow.'],
    ['Controller', 'Set to 80 L/ha, and measured at 79.4 L/ha.'],
  ],
};

export const invoiceText: PaperText = {
  title: 'Invoice 20417',
  subtitle: 'Fictional invoice. Example Rural Supplies',
  colour: [0.11, 0.31, 0.85],
  sections: [
    ['Goods', 'Rustward 250, 60 L at 38.00: 2,280.00\nLeafgrip Wetter, 40 L at 6.50: 260.00'],
    ['Total', '2,540.00, due in 30 days.'],
  ],
};
