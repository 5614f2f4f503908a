import { useEffect, useState } from 'react';
import { useAccount } from '../core/useAccount';

/** The image's address on this device, or null until its file arrives. */
export function useMediaUri(mediaId: string | null): string | null {
  const { db, media } = useAccount();
  const [found, setFound] = useState<{ id: string; uri: string } | null>(null);

  useEffect(() => {
    if (!mediaId) return;
    let wanted = true;
    const look = async (): Promise<void> => {
      const uri = await media.uri(mediaId).catch(() => null);
      if (!uri || !wanted) return;
      wanted = false;
      setFound({ id: mediaId, uri });
    };
    void look();
    const unsubscribe = db.subscribe((topic) => topic === 'media' && wanted && void look());
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [db, media, mediaId]);

  // A recycled row keeps its state, which then belongs to another item.
  return found && found.id === mediaId ? found.uri : null;
}
