import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `applies`, Android's Back steps back within the screen, where it would otherwise leave it. */
export function useBackButton(applies: boolean, stepBack: () => void): void {
  const onBack = useEffectEvent(() => {
    stepBack();
    return true;
  });
  useEffect(() => {
    if (!applies || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => listening.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [applies]);
}
