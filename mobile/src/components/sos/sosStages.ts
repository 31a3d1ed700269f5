import type { SosStage } from '../../stores/sosStore';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

interface SosStageAppearance {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

export const SOS_STAGES: Record<SosStage, SosStageAppearance> = {
  sending: {
    tone: 'danger',
    icon: 'cloud-off',
    title: 'SOS not sent yet',
    message: "It hasn't got through. Beatline tries again every 5 seconds. Call if you can.",
  },
  rejected: {
    tone: 'danger',
    icon: 'error-outline',
    title: 'SOS not accepted',
    message: 'The server refused it, so nobody has been alerted. Call for help now.',
  },
  delivered: {
    tone: 'warning',
    icon: 'cloud-done',
    title: 'SOS delivered',
    message: 'It has reached the control room, but no admin has responded yet.',
  },
  acknowledged: {
    tone: 'success',
    icon: 'verified-user',
    title: 'SOS acknowledged',
    message: 'An admin has seen your SOS.',
  },
};
