/** Shows every page of a PDF in a scrolling view that fills its parent. */
export type PdfViewProps = {
  /** An `https:`, `http:`, `file:` or `data:application/pdf;base64,` URL. */
  url: string;
  accessibilityLabel: string;
  /** Called when the file cannot be downloaded or parsed. Mount the view again to retry. */
  onError: () => void;
};
