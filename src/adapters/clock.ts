import { AppState } from 'react-native';
import { addDays, getInstant, getLocalDate } from '../domain/calendar/local-date';
import type { Clock } from '../services/clock';

function getDelayUntilMidnightMs(): number {
  const now = new Date();
  return getInstant(addDays(getLocalDate(now), 1)).getTime() - now.getTime();
}

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  subscribe(listener) {
    let midnightTimer = setTimeout(notifyListener, getDelayUntilMidnightMs());

    function notifyListener() {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(notifyListener, getDelayUntilMidnightMs());
      listener();
    }

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notifyListener();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  },
};
