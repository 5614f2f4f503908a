import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface PagedListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  onEndReached: () => void;
  header?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

// Left on, this would scroll a row that was added at the top out of sight.
const FREE_POSITION = { disabled: true };

export function PagedList<Row extends { id: string }>({
  rows,
  renderRow,
  onEndReached,
  header,
  contentStyle,
}: PagedListProps<Row>): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}
