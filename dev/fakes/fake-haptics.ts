import type { Haptics } from '../../src/services/haptics';

export type FakeHaptics = Haptics & { playedFeedback: Parameters<Haptics['playFeedback']>[0][] };

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: FakeHaptics['playedFeedback'] = [];
  return { playedFeedback, playFeedback: (kind) => void playedFeedback.push(kind) };
}
