import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Vibration } from 'react-native';

import { useServices, useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { showToast } from '../common';

export const SOS_HOLD_DURATION_MS = 2000;

const VIBRATION_DURATION_MS = 600;

interface SosHold {
  /** From 0 to 1 while the button is held. */
  progress: Animated.Value;
  startHold(): void;
  endHold(): void;
  sendSos(): Promise<void>;
}

/** Has its own timer, because `onLongPress` is cancelled when the finger moves by 10 points. */
export function useSosHold(): SosHold {
  const { location } = useServices();
  const { sos } = useSession();
  const navigation = useRootNavigation();
  const [progress] = useState(() => new Animated.Value(0));
  const [isHolding, setIsHolding] = useState(false);

  async function sendSos(): Promise<void> {
    setIsHolding(false);
    await sos.sendSos();
    Vibration.vibrate(VIBRATION_DURATION_MS);
    navigation.navigate('Sos');
  }

  function endHold(): void {
    if (isHolding) {
      showToast('warning', 'Hold SOS for 2 seconds to send');
    }
    setIsHolding(false);
  }

  const completeHold = useEffectEvent(sendSos);
  useEffect(() => {
    if (!isHolding) {
      return undefined;
    }
    const timer = setTimeout(() => completeHold(), SOS_HOLD_DURATION_MS);
    // Off duty no watch is running, so the hold is the only time in which to get a fix.
    const releaseWatch = location.requestWatch({ continuesInBackground: false });
    Animated.timing(progress, {
      toValue: 1,
      duration: SOS_HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearTimeout(timer);
      releaseWatch();
      progress.setValue(0);
    };
  }, [isHolding, location, progress]);

  return { progress, startHold: () => setIsHolding(true), endHold, sendSos };
}
