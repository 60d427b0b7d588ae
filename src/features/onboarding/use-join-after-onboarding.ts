import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Returns a setter for whether the join screen opens when onboarding closes. That route needs a home to exist. */
export function useJoinAfterOnboarding(): (isJoining: boolean) => void {
  const opensJoinScreen = useRef(false);
  useEffect(
    () => () => {
      if (opensJoinScreen.current) router.navigate('/join-home');
    },
    [],
  );
  return (isJoining) => {
    opensJoinScreen.current = isJoining;
  };
}
