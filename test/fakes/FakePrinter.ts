import { PRINT_CANCELED_ERROR_CODE, type Printer, type PrintJob } from '../../src/platform/Printer';

/** Like the iOS dialog, a job stays pending until `closeDialog`. */
export class FakePrinter implements Printer {
  readonly jobs: PrintJob[] = [];
  private pendingJob: { resolve: () => void; reject: (error: Error) => void } | null = null;

  async print(job: PrintJob): Promise<void> {
    if (this.pendingJob) {
      throw new Error('Another print request is already in progress');
    }
    this.jobs.push(job);
    await new Promise<void>((resolve, reject) => {
      this.pendingJob = { resolve, reject };
    });
  }

  closeDialog(outcome: 'printed' | 'canceled' | 'failed'): void {
    if (outcome === 'printed') {
      this.pendingJob?.resolve();
    } else {
      const code = outcome === 'canceled' ? PRINT_CANCELED_ERROR_CODE : 'ERR_PRINTING_JOB_FAILED';
      this.pendingJob?.reject(Object.assign(new Error(`print job ${outcome}`), { code }));
    }
    this.pendingJob = null;
  }
}
