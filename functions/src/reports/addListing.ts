import {addHeading, addParagraph} from '../pdf/blocks';
import type {PdfWriter} from '../pdf/pdfWriter';
import {addTable, type Table} from '../pdf/table';

/** The height of a heading and one line of text. */
const EMPTY_LISTING_HEIGHT = 34;

export const addNothingRecorded = (pdf: PdfWriter): void =>
  addParagraph(pdf, pdf.wording.terms.residents.nothingRecorded, {color: 'muted'});

/** A table under a heading. An empty table is stated, so that it cannot be taken for an omission. */
export const addListing = (pdf: PdfWriter, heading: string, table: Table): void => {
  if (table.rows.length === 0) {
    addHeading(pdf, heading, EMPTY_LISTING_HEIGHT);
    addNothingRecorded(pdf);
  } else {
    addHeading(pdf, heading);
    addTable(pdf, table);
  }
};
