import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LabelLayout, layOutLabel } from '../../../domain/labelLayout';
import { getDefaultPaperName, type PaperName } from '../../../domain/paperSizes';
import {
  DEFAULT_CODE_SIZE_CM,
  listPrintLabels,
  type PrintTarget,
} from '../../../domain/printLabels';
import {
  type DraftReason,
  getDraftReason,
  type ProcedureContent,
} from '../../../domain/procedureContent';
import { useServices } from '../../../shared/contexts';
import { resolveLocale } from '../../../shared/i18n/languages';
import { createPrintJob } from '../services/createPrintJob';
import { usePrinter } from './usePrinter';

interface PrintViewModel {
  target: PrintTarget;
  setTarget: (target: PrintTarget) => void;
  codeSizeCm: number;
  setCodeSizeCm: (codeSizeCm: number) => void;
  paperName: PaperName;
  setPaperName: (paperName: PaperName) => void;
  layouts: LabelLayout[];
  draftReason: DraftReason | null;
  isPrinting: boolean;
  printLabels: () => void;
}

/** Includes the year, since a label can stay in use for years. */
function formatPrintDate(locale: string): string {
  return new Date().toLocaleDateString(locale, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function usePrintViewModel(
  content: ProcedureContent,
  initialStepId: string | undefined,
): PrintViewModel {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const { isPrinting, startPrinting } = usePrinter();
  const [selectedTarget, setTarget] = useState<PrintTarget>(
    initialStepId ? { kind: 'step', stepId: initialStepId } : { kind: 'procedure' },
  );
  const [codeSizeCm, setCodeSizeCm] = useState<number>(DEFAULT_CODE_SIZE_CM);
  const [paperName, setPaperName] = useState(() => getDefaultPaperName(device.getLanguageTags()));
  const { language } = i18n;

  const target = useMemo<PrintTarget>(() => {
    const isStepDeleted =
      selectedTarget.kind === 'step' &&
      !content.steps.some(({ id }) => id === selectedTarget.stepId);
    return isStepDeleted ? { kind: 'procedure' } : selectedTarget;
  }, [selectedTarget, content]);

  const layouts = useMemo(() => {
    const date = formatPrintDate(resolveLocale(language, device.getLanguageTags()));
    const texts = {
      footer: t('print.footer', { date }),
      fallbackNote: t('common.warning.fallback'),
    };
    return listPrintLabels(content, target, texts).map((label) =>
      layOutLabel(label, codeSizeCm * 10),
    );
  }, [codeSizeCm, content, device, language, t, target]);

  return {
    target,
    setTarget,
    codeSizeCm,
    setCodeSizeCm,
    paperName,
    setPaperName,
    layouts,
    draftReason: getDraftReason(content),
    isPrinting,
    printLabels() {
      const options = { title: content.procedure.title, language, paperName };
      void startPrinting(() => createPrintJob(layouts, options));
    },
  };
}
