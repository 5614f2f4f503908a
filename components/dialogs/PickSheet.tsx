import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCatalogSearch, type Catalog } from '@/hooks/core/useCatalogList';
import { palette, space } from '@/styles/tokens';
import { Button } from '../buttons/Button';
import { Tappable } from '../buttons/Tappable';
import { FigureText } from '../data/FigureText';
import type { CardFace } from '../data/ListCard';
import { PagedList } from '../data/PagedList';
import { SearchBox } from '../form/SearchBox';
import { Compact } from '../layout/Compact';
import { Loaded } from '../layout/Loaded';
import { Pair } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Dialog } from './Dialog';

export interface PickSheetProps<Row> {
  noun: string;
  catalog: Catalog<Row>;
  faceOf: (row: Row, currency: string) => CardFace;
  /** What was ticked, in that order. */
  onPick: (rows: Row[]) => void;
  /** Gets the search text, as a name to start from. */
  onCreate: (name: string) => void;
  onClose: () => void;
}

/** Picks several rows in one visit, across searches. Closing it by any route keeps what was ticked. */
export function PickSheet<Row extends { id: string }>({
  noun,
  catalog,
  faceOf,
  onPick,
  onCreate,
  onClose,
}: PickSheetProps<Row>): ReactElement {
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Row[]>([]);
  const query = useCatalogSearch(catalog, search);
  const mustCreate = query.data?.count === 0 && picked.length === 0;

  const finish = (): void => {
    onPick(picked);
    onClose();
  };
  const create = (): void => {
    finish();
    onCreate(query.data?.count === 0 ? search.trim() : '');
  };

  const renderRow = (row: Row, currency: string): ReactElement => {
    const { title, figure, picture } = faceOf(row, currency);
    const others = picked.filter(({ id }) => id !== row.id);
    const checked = others.length < picked.length;
    return (
      <Tappable
        role="checkbox"
        label={`${title}, ${figure.text}`}
        checked={checked}
        onPress={() => setPicked(checked ? others : [...others, row])}
        style={styles.row}
      >
        {picture}
        <View style={styles.grow}>
          <AppText variant="label">{title}</AppText>
          <FigureText variant="small" color={figure.problem ? palette.error : palette.secondary}>
            {figure.text}
          </FigureText>
        </View>
        <Icon
          name={checked ? 'check-circle' : 'radio-button-unchecked'}
          color={checked ? palette.accent : palette.inputBorder}
        />
      </Tappable>
    );
  };

  return (
    <Dialog tall title={`Pick ${noun}s`} onDismiss={finish}>
      <SearchBox label={`Search ${noun}s`} value={search} onChange={setSearch} />
      <View style={styles.grow}>
        <Loaded query={query}>
          {(page) =>
            page.count > 0 ? (
              <PagedList
                rows={page.rows}
                renderRow={(row) => renderRow(row, page.currency)}
                onEndReached={query.loadMore}
              />
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">
                <EmptyState
                  icon="playlist-add"
                  title={page.search === '' ? `No ${noun}s yet` : `No ${noun}s match`}
                  hint={`Tap New ${noun} to make one.`}
                />
              </ScrollView>
            )
          }
        </Loaded>
      </View>
      <Compact>
        <Pair snug>
          <Button title={`New ${noun}`} kind={mustCreate ? 'primary' : 'outline'} onPress={create} />
          <Button
            title={picked.length > 0 ? `Done (${picked.length})` : 'Done'}
            kind={mustCreate ? 'outline' : 'primary'}
            onPress={finish}
          />
        </Pair>
      </Compact>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
});
