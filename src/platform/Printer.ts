export const PRINT_CANCELED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export interface PrintJob {
  html: string;
  /** iOS takes the page geometry from these fields, and Android from the `@page` rule in `html`. */
  pageWidthMm: number;
  pageHeightMm: number;
  verticalMarginMm: number;
}

export interface Printer {
  /**
   * Opens the system print dialog. Android resolves when the dialog opens. iOS resolves when the
   * job starts, and on cancel rejects with the `code` PRINT_CANCELED_ERROR_CODE. A call made while
   * another is pending rejects.
   */
  print(job: PrintJob): Promise<void>;
}
