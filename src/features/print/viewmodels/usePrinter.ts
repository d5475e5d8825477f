import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRINT_CANCELED_ERROR_CODE, type PrintJob } from '../../../platform/Printer';
import { useToast } from '../../../shared/components/ToastProvider';
import { useServices } from '../../../shared/contexts';

/** Android resolves before its dialog covers the button, so the second tap can come after that. */
const DOUBLE_TAP_INTERVAL_MS = 700;

interface PrinterState {
  isPrinting: boolean;
  startPrinting: (createJob: () => Promise<PrintJob>) => Promise<void>;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_ERROR_CODE;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function usePrinter(): PrinterState {
  const { t } = useTranslation();
  const { printer } = useServices();
  const showToast = useToast();
  const [isPrinting, setIsPrinting] = useState(false);
  const lastStartMsRef = useRef(-Infinity);

  async function startPrinting(createJob: () => Promise<PrintJob>): Promise<void> {
    if (performance.now() - lastStartMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastStartMsRef.current = performance.now();
    setIsPrinting(true);
    // createJob blocks the JavaScript thread, so the busy state has to render before it.
    await yieldToEventLoop();
    try {
      await printer.print(await createJob());
    } catch (error) {
      if (!isCancellation(error)) {
        showToast(t('print.failure'), 'error');
      }
    } finally {
      setIsPrinting(false);
    }
  }

  return { isPrinting, startPrinting };
}
