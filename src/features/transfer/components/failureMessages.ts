import type { TFunction } from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { StatusMessageProps } from '../../../shared/components/StatusMessage';
import type { en } from '../../../shared/i18n/en';
import type { Role } from '../services/EncryptedStream';
import type { TransferFailure } from '../services/TransferError';

type MessageName = keyof typeof en.transfer.failure;

/** A failure that is not listed reads as an interrupted transfer. */
const MESSAGE_NAMES: Record<Role, Partial<Record<TransferFailure, MessageName>>> = {
  sender: {
    noWifi: 'noWifi',
    codeExpired: 'codeExpired',
    cancelled: 'sharingCancelled',
    cancelledByPeer: 'cancelledByReceiver',
    reviewTimedOut: 'peerReviewTimedOut',
    tooLarge: 'shareTooLarge',
    insufficientSpace: 'peerInsufficientSpace',
  },
  receiver: {
    noWifi: 'noWifi',
    unreachable: 'unreachable',
    codeRejected: 'codeRejected',
    cancelled: 'receivingCancelled',
    cancelledByPeer: 'cancelledBySender',
    reviewTimedOut: 'reviewTimedOut',
    tooLarge: 'incomingTooLarge',
    insufficientSpace: 'insufficientSpace',
    invalidData: 'invalidData',
    unknown: 'notSaved',
  },
};

const ICON_BY_FAILURE: Partial<Record<TransferFailure, IconName>> = {
  noWifi: 'wifi-off',
  unreachable: 'wifi-off',
  codeExpired: 'clock',
  codeRejected: 'clock',
  reviewTimedOut: 'clock',
  cancelled: 'x-circle',
  cancelledByPeer: 'x-circle',
  tooLarge: 'package',
  insufficientSpace: 'hard-drive',
};

/** Nothing went wrong in these, so they are not drawn in red. */
const BENIGN_FAILURES: readonly TransferFailure[] = [
  'codeExpired',
  'codeRejected',
  'reviewTimedOut',
  'cancelled',
  'cancelledByPeer',
];

export function getFailureMessage(
  t: TFunction,
  role: Role,
  failure: TransferFailure,
): StatusMessageProps {
  const name = MESSAGE_NAMES[role][failure] ?? 'interrupted';
  return {
    icon: ICON_BY_FAILURE[failure] ?? 'alert-circle',
    tone: BENIGN_FAILURES.includes(failure) ? 'accent' : 'danger',
    title: t(`transfer.failure.${name}.title`),
    message: t(`transfer.failure.${name}.message`),
  };
}
