import { useState } from 'react';
import { useKeptDraft } from '../drafts/useKeptDraft';
import { useAccount } from './useAccount';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A new record gets its id as the editor opens, so that saving twice cannot make two. */
export function useEditorId(routeId: string | undefined): string {
  const { newId } = useAccount();
  const kept = useKeptDraft();
  const [fresh] = useState(() => kept.read().recordId ?? newId());
  return routeId !== undefined && UUID.test(routeId) ? routeId : fresh;
}
