import {addHeading, addParagraph} from '../pdf/blocks';
import type {PdfWriter} from '../pdf/pdfWriter';
import {addTable, type Table} from '../pdf/table';

export const addNothingRecorded = (pdf: PdfWriter): void =>
  addParagraph(pdf, pdf.wording.terms.residents.nothingRecorded, {color: 'muted'});

/** A table under a heading. An empty table is stated, so that it cannot be taken for an omission. */
export const addListing = (pdf: PdfWriter, heading: string, table: Table): void => {
  addHeading(pdf, heading);
  if (table.rows.length === 0) {
    addNothingRecorded(pdf);
  } else {
    addTable(pdf, table);
  }
};
