import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { announce } from 'src/utils/announce';

/**
 * Reads the parts out as they appear and change. A live region will not do:
 * iOS has none, and one that arrives with its words has no change to read.
 */
export function useAnnouncement(
  ...parts: (string | false | null | undefined)[]
) {
  const words = parts.filter(Boolean).join('. ');
  const screen = useContext(NavigationContext);
  // Screens lower in the stack go on changing, and would talk over the one in view.
  const inView = useEffectEvent(() => screen?.isFocused() ?? true);
  useEffect(() => {
    if (words && inView()) announce(words);
  }, [words]);
}
