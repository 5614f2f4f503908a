import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Reader, Topic } from '@/services/core/database';
import { useAccount } from './useAccount';

export interface LiveQuery<Data> {
  /** Undefined until the first answer. After that, the last answer stays while the next loads. */
  data: Data | undefined;
  failed: boolean;
  reload: () => Promise<void>;
}

const RECORDS: readonly Topic[] = ['records'];

/** Follows the database while its screen is in front. Pass a stable `query`: a new one runs at once. */
export function useLiveQuery<Data>(query: (sql: Reader) => Promise<Data>, topics = RECORDS): LiveQuery<Data> {
  const { db } = useAccount();
  const navigation = useNavigation();
  const [state, setState] = useState<{ data: Data | undefined; failed: boolean }>({ data: undefined, failed: false });

  // The database's one queue answers in order, so a late answer never replaces a newer one.
  const reload = useCallback(
    () =>
      db.read(query).then(
        (data) => setState({ data, failed: false }),
        () => setState(({ data }) => ({ data, failed: true })),
      ),
    [db, query],
  );

  useFocusEffect(
    useCallback(() => {
      void reload();
      return db.subscribe((topic) => topics.includes(topic) && void reload());
    }, [db, reload, topics]),
  );

  // A form that is reopened under another must be there to ask before it is left.
  const isUnread = state.data === undefined;
  useEffect(() => {
    if (isUnread && !navigation.isFocused()) void reload();
  }, [isUnread, navigation, reload]);

  return { ...state, reload };
}
