import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import type { Session } from '../../store/session.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const PAGE_SIZE = 50;

interface SearchSheetProps<Item> {
  title: string;
  label: string;
  placeholder: string;
  noMatch: { title: string; message: string };
  /** A name, and all that `search` depends on besides its arguments. */
  queryKey: unknown[];
  search: (session: Session, text: string, limit: number) => Promise<Item[]>;
  row: (item: Item) => ReactElement | null;
  /** A choice that is on offer whatever is typed. */
  firstRow?: ReactElement;
  footer?: ReactNode;
  onCancel: () => void;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

/** A sheet for choosing one record from the phone's lists. */
export function SearchSheet<Item extends { id: string }>({
  title,
  label,
  placeholder,
  noMatch,
  queryKey,
  search,
  row,
  firstRow,
  footer,
  onCancel,
  children,
}: SearchSheetProps<Item>): ReactNode {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useLocalQuery([...queryKey, text, limit], (session) =>
    search(session, text, limit),
  );

  function showMore(): void {
    if (items.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <Sheet title={title} onCancel={onCancel}>
      <Screen footer={footer}>
        <View style={styles.search}>
          <SearchField
            label={label}
            placeholder={placeholder}
            value={text}
            onChangeText={setText}
          />
        </View>
        <FlatList
          data={items.data}
          renderItem={({ item }) => row(item)}
          onEndReached={showMore}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={firstRow}
          ListEmptyComponent={
            <QueryFallback query={items}>
              <EmptyState icon={Search} {...noMatch} />
            </QueryFallback>
          }
        />
      </Screen>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: space.lg } });
