import {buffer} from 'node:stream/consumers';

import {getDirection} from '../../../domain/text/language';
import type {Wording} from '../wording/createWording';
import {BatchingDocument} from './batchingDocument';
import {Canvas} from './canvas';
import {getFontPath} from './fonts';
import {drawFooter, drawHeader, FOOTER_HEIGHT, type PageHeader} from './pageFrame';

const BLOCK_GAP = 10;

export type PdfOptions = {
  wording: Wording;
  title: string;
  homeName: string;
  footerNote: string;
  isLandscape?: boolean;
};

export type SectionHeader = Pick<PageHeader, 'subject' | 'subjectDetails' | 'period' | 'banner'>;

/** An A4 document whose blocks flow down the page and onto the next. */
export class PdfWriter extends Canvas {
  readonly wording: Wording;
  /** Where the next block begins. */
  top = 0;
  private readonly options: PdfOptions;
  private readonly output: Promise<Buffer>;
  private section: SectionHeader = {subject: '', period: ''};

  constructor(options: PdfOptions) {
    const {wording, title, homeName, isLandscape} = options;
    const document = new BatchingDocument({
      size: 'A4',
      layout: isLandscape ? 'landscape' : 'portrait',
      margin: 0,
      autoFirstPage: false,
      bufferPages: true,
      font: getFontPath('other'),
      lang: wording.language,
      info: {Title: title, Author: homeName, Creator: 'Laylak'},
    });
    super(document, getDirection(wording.language));
    this.wording = wording;
    this.options = options;
    this.output = buffer(document);
  }

  get remainingHeight(): number {
    return this.document.page.height - FOOTER_HEIGHT - this.top;
  }

  /** Adds pages that share a header and are numbered from 1. Only they are held uncompressed. */
  addSection(header: SectionHeader, drawContent: () => void): void {
    const {terms, interpolate} = this.wording;
    this.section = header;
    this.addPage();
    drawContent();

    const {start, count} = this.document.bufferedPageRange();
    for (let index = 0; index < count; index += 1) {
      this.document.switchToPage(start + index);
      const pageLabel = interpolate(terms.pdf.page, {number: index + 1, total: count});
      drawFooter(this, this.options.footerNote, pageLabel);
    }
    this.document.flushPages();
  }

  addPage(): void {
    const {terms, interpolate, timezone} = this.wording;
    this.document.addPage();
    this.top = drawHeader(this, {
      ...this.section,
      homeName: this.options.homeName,
      appName: terms.common.appName,
      title: this.options.title,
      zone: interpolate(terms.pdf.zone, {timezone}),
    });
    this.addGap();
  }

  /** Starts a new page unless `height` fits on this one. */
  reserveHeight(height: number): void {
    if (height > this.remainingHeight) {
      this.addPage();
    }
  }

  addGap(): void {
    this.top += BLOCK_GAP;
  }

  /** Ends the document, and returns it as base64. */
  async finish(): Promise<string> {
    this.document.end();
    return (await this.output).toString('base64');
  }
}
