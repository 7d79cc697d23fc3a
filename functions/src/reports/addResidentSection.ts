import {upperFirst} from 'es-toolkit';

import type {Resident} from '../../../domain/residents/resident';
import {addParagraph} from '../pdf/blocks';
import type {Banner} from '../pdf/pageFrame';
import type {PdfWriter} from '../pdf/pdfWriter';
import type {Wording} from '../wording/createWording';

/** A longer list of allergies is printed once, and each page's header refers to it. */
const MAX_BANNER_LENGTH = 400;

const describeAllergies = ({terms, interpolate, joinList}: Wording, resident: Resident): Banner => {
  const {list, noneKnown, notAsked} = terms.residents.allergies;
  if (resident.allergies.length > 0) {
    return {text: interpolate(list, {names: joinList(resident.allergies)}), tone: 'red'};
  }
  return resident.allergiesAsked
    ? {text: upperFirst(noneKnown), tone: 'muted'}
    : {text: notAsked, tone: 'amber'};
};

/** Adds a section that identifies the resident and states their allergies on every page. */
export const addResidentSection = (
  pdf: PdfWriter,
  resident: Resident,
  period: string,
  drawContent: () => void,
): void => {
  const {terms, interpolate, joinParts, formatDate} = pdf.wording;
  const {fullName, birthDate, room, unit} = resident;
  const subjectDetails = joinParts(
    room && interpolate(terms.residents.roomNumber, {room}),
    unit,
    interpolate(terms.residents.born, {date: formatDate(birthDate)}),
  );
  const allergies = describeAllergies(pdf.wording, resident);
  const fitsInHeader = allergies.text.length <= MAX_BANNER_LENGTH;
  const banner = fitsInHeader ? allergies : {...allergies, text: terms.pdf.manyAllergies};

  pdf.addSection({subject: fullName, subjectDetails, period, banner}, () => {
    if (!fitsInHeader) {
      addParagraph(pdf, allergies.text, {color: 'red', isBold: true});
    }
    drawContent();
  });
};
