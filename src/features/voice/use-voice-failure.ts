import { voiceStrings } from '../../i18n/voice';
import { useServices } from '../../services/services-context';
import type { SpeechFailure } from '../../services/speech-recognizer';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { openSystemSettings } from '../../ui/open-system-settings';
import { showToast } from '../../ui/toast/show-toast';

export type VoiceFailure = SpeechFailure | 'modelMissing';

/** Returns a function that explains a failure and offers its remedy. */
export function useVoiceFailure(): (failure: VoiceFailure) => Promise<void> {
  const { speechRecognizer } = useServices();
  const { askConfirmation, showMessage } = useDialogs();

  async function downloadModel(): Promise<void> {
    showToast(voiceStrings.downloading);
    const result = await speechRecognizer.downloadModel().catch(() => 'failed' as const);
    showToast(voiceStrings.downloadResults[result]);
  }

  return async (failure) => {
    switch (failure) {
      case 'permissionDenied':
        if (await askConfirmation(voiceStrings.permissionDenied)) openSystemSettings();
        return;
      case 'modelMissing':
        if (await askConfirmation(voiceStrings.downloadModel)) await downloadModel();
        return;
      case 'unavailable':
        return showMessage(voiceStrings.unavailable);
      case 'noSpeech':
      case 'failed':
        return showToast(voiceStrings[failure]);
    }
  };
}
