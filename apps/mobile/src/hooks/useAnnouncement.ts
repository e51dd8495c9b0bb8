import { useEffect } from 'react';
import { announce } from 'src/utils/announce';

/**
 * Reads the parts out as they appear and change. A live region will not do:
 * iOS has none, and one that arrives with its words has no change to read.
 */
export function useAnnouncement(
  ...parts: (string | false | null | undefined)[]
) {
  const words = parts.filter(Boolean).join('. ');
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
