import { useContributionQueue } from '../contributions';
import { useLookupQueue } from '../lookup';

/** Runs the work that belongs to no screen. It is a component so that its state does not render the navigator. */
export function BackgroundTasks() {
  useLookupQueue();
  useContributionQueue();
  return null;
}
