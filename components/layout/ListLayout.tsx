import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CatalogPage, CatalogList } from '@/hooks/core/useCatalogList';
import { elevation, size, space } from '@/styles/tokens';
import { counted } from '@/utils/wording';
import { IconButton } from '../buttons/IconButton';
import { ListCard, type CardFace } from '../data/ListCard';
import { PagedList } from '../data/PagedList';
import { SummaryStrip } from '../data/SummaryStrip';
import { SearchBox } from '../form/SearchBox';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from './Loaded';

interface ListLayoutProps<Row> {
  /** "material", from which "Add material" and "Search materials" follow. */
  noun: string;
  list: CatalogList<Row>;
  faceOf: (row: Row, currency: string) => CardFace;
  /** Says which currency the rows are in, for rows that show no symbol. */
  namesCurrency?: boolean;
  filters?: ReactNode;
  empty: ReactNode;
}

/** Search, a summary strip, cards and the add button. */
export function ListLayout<Row extends { id: string }>({
  noun,
  list,
  faceOf,
  namesCurrency,
  filters,
  empty,
}: ListLayoutProps<Row>): ReactElement {
  const renderPage = ({ rows, count, currency, search }: CatalogPage<Row>): ReactElement =>
    rows.length > 0 ? (
      <PagedList
        rows={rows}
        renderRow={(row) => <ListCard face={faceOf(row, currency)} onPress={() => list.open(row.id)} />}
        onEndReached={list.query.loadMore}
        header={
          <SummaryStrip text={counted(count, noun)} aside={namesCurrency ? `Prices in ${currency}` : 'Newest first'} />
        }
        contentStyle={styles.cards}
      />
    ) : (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
        {search.trim() === '' ? (
          empty
        ) : (
          <EmptyState icon="search-off" title={`No ${noun}s match`} hint="Check the spelling, or clear the search." />
        )}
      </ScrollView>
    );

  return (
    <View style={styles.screen}>
      <View style={styles.top}>
        <SearchBox label={`Search ${noun}s`} value={list.search} onChange={list.setSearch} />
        {filters}
      </View>
      <Loaded query={list.query}>{renderPage}</Loaded>
      <IconButton filled icon="add" label={`Add ${noun}`} onPress={list.add} style={styles.add} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  cards: { paddingHorizontal: space.lg, paddingBottom: space.xxl + size.addButton },
  add: {
    position: 'absolute',
    right: space.xxl,
    bottom: space.xxl,
    width: size.addButton,
    height: size.addButton,
    ...elevation.floating,
  },
});
