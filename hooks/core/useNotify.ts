import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

const SHORTEST_MS = 2000;
const READING_MS_PER_CHARACTER = 100;

/** Shows a toast in place of the last one, and has a screen reader say it. */
export function useNotify(): (message: string) => void {
  const toast = useToast();
  return useCallback(
    (message) => {
      toast.hideAll();
      toast.show(message, { duration: Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER) });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}
