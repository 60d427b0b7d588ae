export { useVoiceInput } from './use-voice-input';
export { VoiceButton } from './voice-button';
