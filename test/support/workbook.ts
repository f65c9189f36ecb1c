import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The number formats that a cell given as `{ value, format }` can have. */
const formatIds = { General: 0, '0.00%': 10, '0.000\\ %': 164, '0.00"%"': 165 };
const formats = Object.entries(formatIds);
const stylesXml = `<styleSheet xmlns="${MAIN}"><numFmts>${formats
  .filter(([, id]) => id >= 164)
  .map(([code, id]) => `<numFmt numFmtId="${id}" formatCode="${code.replaceAll('"', '&quot;')}"/>`)
  .join('')}</numFmts><cellXfs>${formats.map(([, id]) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`;

function cellXml(value, column: number, row: number) {
  const at = `${String.fromCharCode(65 + column)}${row}`;
  if (value.format)
    return `<c r="${at}" s="${Object.keys(formatIds).indexOf(value.format)}"><f>1*${value.value}</f><v>${value.value}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${at}"><v>${value}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowsXml = (rows) =>
  rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, column, row + 1)).join('')}</row>`,
    )
    .join('');

/** An XLSX file. Each sheet is its rows, or their XML. */
export function workbook(...sheets: (unknown[][] | string)[]) {
  const each = (xml) => sheets.map((_, index) => xml(index + 1)).join('');
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each((n) => `<sheet name="S${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    ],
    ['xl/styles.xml', stylesXml],
    ...sheets.map((sheet, index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      `<worksheet xmlns="${MAIN}"><sheetData>${typeof sheet === 'string' ? sheet : rowsXml(sheet)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)])), { mtime: '2026-01-01' });
}
