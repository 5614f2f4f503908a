import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { recoverPick, removeUnsavedPhotos } from '@/services/media/photos';
import { useAccount } from '../core/useAccount';

/** For when navigation is ready: reopens the form that a picker interrupted or, with none, clears away unsaved photos. */
export function usePickRecovery(navigation: Pick<NavigationContainerRef<object>, 'dispatch'>): () => void {
  const account = useAccount();
  const recover = async (): Promise<void> => {
    const route = await recoverPick(account);
    if (route) navigation.dispatch(CommonActions.navigate(route.screen, route.params));
    else await removeUnsavedPhotos(account);
  };
  // The app starts as usual without either, and the next start tidies up.
  return () => void recover().catch(() => undefined);
}
