import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import {
  type StopConfirmation,
  useStopConfirmation,
} from '../../../shared/tasks/useStopConfirmation';
import { runShare, type ShareState } from '../services/runShare';
import { type ShareForm, useShareForm } from './useShareForm';
import { useTransferTask } from './useTransferTask';

interface ShareViewModel {
  form: ShareForm;
  /** Null while the user is choosing. */
  state: ShareState | null;
  stopConfirmation: StopConfirmation;
  /** Shows a new pair code. */
  startSharing: () => void;
  returnToForm: () => void;
  closeScreen: () => void;
}

export function useShareViewModel(): ShareViewModel {
  const navigation = useRootNavigation();
  const form = useShareForm(useRouteParams<'Share'>().procedureId);
  const [state, { startTask, cancelTask, discardTask }] = useTransferTask<ShareState>();
  const isConnected = state?.phase === 'reviewing' || state?.phase === 'transferring';
  const stopConfirmation = useStopConfirmation(isConnected ? 'confirm' : 'allow', cancelTask);

  return {
    form,
    state,
    stopConfirmation,
    startSharing: () => startTask((context) => runShare(context, form.selection)),
    returnToForm: discardTask,
    closeScreen: () => navigation.goBack(),
  };
}
