import type { Operation } from './job-writer';

const cereals = ['Wheat', 'Barley', 'Oats'];

/** A season's work in order, each with its day of the year and the crops that get it. All rates are fictional. */
// prettier-ignore
export const programme = {
  knockdown: { day: 100, title: 'Pre-sowing knockdown', machine: 'sprayer', mix: [['knockdown', 1.6, 'L/ha'], ['wetter', 0.2, '% v/v']], water: 70, target: 'Annual ryegrass and capeweed', growthStage: 'Before sowing' },
  sowing: { day: 120, crops: [...cereals, 'Canola', 'Lupins', 'Soybeans'], title: 'Sowing with starter', machine: 'seeder', mix: [['starter', 80, 'kg/ha']], target: 'Phosphorus', growthStage: 'Sowing' },
  planting: { day: 125, crops: ['Corn'], title: 'Plant corn', machine: 'seeder', mix: [['seed', 1.1, 'bags/ha'], ['starter', 150, 'kg/ha']], target: 'Establishment', growthStage: 'Planting' },
  broadleaf: { day: 165, crops: cereals, title: 'Broadleaf weeds', machine: 'sprayer', mix: [['broadleaf', 550, 'mL/ha'], ['wetter', 0.25, '% v/v']], water: 80, target: 'Wild radish and thistles', growthStage: 'Tillering' },
  nitrogen: { day: 200, crops: [...cereals, 'Canola', 'Corn'], title: 'Top-dress nitrogen', machine: 'spreader', mix: [['nitrogen', 120, 'kg/ha']], target: 'Nitrogen', growthStage: 'Stem elongation' },
  fungicide: { day: 250, crops: ['Wheat'], title: 'Stripe rust protection', machine: 'sprayer', mix: [['fungicide', 400, 'mL/ha'], ['wetter', 0.2, '% v/v']], water: 80, target: 'Stripe rust', growthStage: 'Flag leaf', notes: 'Protect the flag leaf before the next rain. Keep 20 m off the creek.' },
  aphids: { day: 265, crops: ['Canola'], title: 'Aphids in canola', machine: 'sprayer', mix: [['insecticide', 250, 'g/ha']], water: 100, target: 'Cabbage aphid', growthStage: 'Late flowering', notes: 'Spray in the evening, once the bees have stopped working.' },
  harvest: { day: 335, title: 'Harvest', machine: 'harvester' },
} satisfies Record<string, Pass>;

export type Pass = Operation & { day: number; crops?: string[] };
