import {strToU8, zipSync} from 'fflate';

import {countDaysBetween} from '../../domain/time/localDate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const buildCellXml = (value, reference) => {
  if (value instanceof Date) {
    const serial = countDaysBetween('1899-12-30', value.toISOString().slice(0, 10));
    return `<c r="${reference}" s="1"><v>${serial}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
};

export const buildRowsXml = rows =>
  rows
    .map((values, rowIndex) => {
      const cells = values.map((value, columnIndex) =>
        buildCellXml(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');

/** Builds a minimal .xlsx file from the XML of each sheet's rows. */
export const buildWorkbook = rowsXmlBySheetName => {
  const sheets = Object.entries(rowsXmlBySheetName);
  const mapSheets = buildXml => sheets.map(([name], index) => buildXml(name, index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${mapSheets(
      (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${mapSheets(
      (_name, id) =>
        `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    )}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  sheets.forEach(([, rowsXml], index) => {
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), {level: 1}));
};

/** Builds a CSV file of distinct residents. */
export const buildResidentsCsv = residentCount =>
  [
    'Name,Date of birth,Room',
    ...Array.from({length: residentCount}, (_, index) => `Resident ${index},21/03/1938,${index}`),
  ].join('\r\n');

export const buildImportInput = (content, options = {}) => ({
  fileBase64: Buffer.from(content).toString('base64'),
  fileName: 'residents.csv',
  commit: false,
  ...options,
});
