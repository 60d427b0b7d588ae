import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { voiceStrings } from '../../i18n/voice';
import { IconButton } from '../../ui/icon-button';
import type { VoiceInput } from './use-voice-input';

export function VoiceButton({ voice: { isListening, toggleListening } }: { voice: VoiceInput }) {
  return (
    <IconButton
      variant="primary"
      icon={isListening ? Square : Mic}
      label={isListening ? voiceStrings.stop : voiceStrings.start}
      onPress={toggleListening}
    />
  );
}
