import type { Position } from '../../domain/records/parts';

export const HOMESTEAD: Position = [146.51, -34.72];

interface Paddock {
  name: string;
  /** This season's crop, then last season's. */
  crops: [string, string];
  /** Metres east and north of the homestead. A creek runs between the northern and middle paddocks. */
  corners: [number, number][];
}

// prettier-ignore
export const paddocks: Paddock[] = [
  { name: 'Top Hill', crops: ['Wheat', 'Canola'], corners: [[-1180, 1560], [-330, 1640], [-290, 860], [-520, 740], [-800, 760], [-1120, 620]] },
  { name: 'Windmill', crops: ['Canola', 'Barley'], corners: [[-300, 1645], [480, 1720], [540, 800], [300, 700], [20, 760], [-260, 865]] },
  { name: 'Far Corner', crops: ['Barley', 'Wheat'], corners: [[510, 1722], [1010, 1770], [1260, 1380], [1290, 1010], [930, 960], [570, 812]] },
  { name: 'Creek Flat', crops: ['Wheat', 'Lupins'], corners: [[-1112, 530], [-790, 670], [-510, 650], [-285, 765], [-240, -10], [-1070, -90]] },
  { name: 'House', crops: ['Oats', 'Wheat'], corners: [[-255, 770], [10, 670], [310, 610], [545, 705], [590, 70], [170, 30], [160, 190], [-100, 165], [-90, 5], [-210, -8]] },
  { name: 'Long Dam', crops: ['Lupins', 'Wheat'], corners: [[575, 718], [945, 868], [1296, 918], [1345, 140], [620, 73]] },
  { name: 'Woolshed', crops: ['Canola', 'Wheat'], corners: [[-1066, -140], [-60, -45], [-10, -830], [-1020, -925]] },
  { name: 'Pivot', crops: ['Corn', 'Soybeans'], corners: Array.from({ length: 48 }, (_, step) => [Math.round(460 + 440 * Math.cos((step * Math.PI) / 24)), Math.round(-450 + 440 * Math.sin((step * Math.PI) / 24))]) },
  { name: 'Roadside', crops: ['Barley', 'Canola'], corners: [[920, 52], [1350, 92], [1440, -1420], [1010, -1460]] },
  { name: 'Stony Rise', crops: ['Wheat', 'Oats'], corners: [[-1018, -958], [-8, -862], [35, -1550], [-640, -1615], [-995, -1330]] },
  { name: 'South Gate', crops: ['Wheat', 'Canola'], corners: [[28, -960], [945, -900], [978, -1463], [66, -1547]] },
];
