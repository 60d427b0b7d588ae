import { Text } from './primitives';
import { useAnnouncement } from './use-announcement';

/** The `alert` role alone makes neither VoiceOver nor TalkBack speak. */
export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}
