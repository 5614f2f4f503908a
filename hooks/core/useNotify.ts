import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

/** Shows a toast in place of the last one, and has a screen reader say it. */
export function useNotify(): (message: string) => void {
  const toast = useToast();
  return useCallback(
    (message) => {
      toast.hideAll();
      toast.show(message);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}
