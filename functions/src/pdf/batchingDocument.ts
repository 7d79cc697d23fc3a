import PDFDocument from 'pdfkit';

/** pdfkit allocates a buffer for each drawing operator, and a month's report has over a million. */
export class BatchingDocument extends PDFDocument {
  private batchedOperators?: string[];

  /** Adds the operators of `draw` to the page as one chunk. `draw` must stay on the current page. */
  drawBatch(draw: () => void): void {
    const operators: string[] = [];
    this.batchedOperators = operators;
    draw();
    this.batchedOperators = undefined;
    this.addContent(operators.join('\n'));
  }

  override addContent(operator: string): this {
    if (this.batchedOperators) {
      this.batchedOperators.push(operator);
    } else {
      super.addContent(operator);
    }
    return this;
  }
}
