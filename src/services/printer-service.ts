/** Lengths are points, 72 to the inch: Letter is 612 x 792 and A4 is 595 x 842. */
export interface PrintJob {
  /** A whole document with no `@page` margin. Images must be inline SVG or data URIs. */
  html: string;
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

export interface PrinterService {
  /** Returns the path of a temporary PDF with a random name. Scripts and requests are blocked. */
  printToPdf: (job: PrintJob) => Promise<string>;
}
