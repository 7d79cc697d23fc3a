import type {Language} from '../../../domain/text/language';
import type {MemberContext} from '../calls/handler';
import {type PdfOptions, PdfWriter} from '../pdf/pdfWriter';
import {createWording, type Wording} from '../wording/createWording';

export type DocumentOptions = Partial<Pick<PdfOptions, 'homeName' | 'isLandscape'>> & {
  getTitle: (wording: Wording) => string;
  /** Printed after the home's name. */
  homeAddress?: string;
};

/** Starts a document whose footer says who made it and when. */
export const createPdf = (
  {facility, member, now}: MemberContext,
  language: Language,
  {getTitle, homeName = facility.name, homeAddress = '', isLandscape}: DocumentOptions,
): PdfWriter => {
  const wording = createWording(language, facility.timezone);
  return new PdfWriter({
    wording,
    title: getTitle(wording),
    homeName: wording.joinParts(homeName, ...homeAddress.split('\n')),
    isLandscape,
    footerNote: wording.interpolate(wording.terms.pdf.footer, {
      time: wording.formatInstant(now),
      name: member.displayName,
    }),
  });
};
