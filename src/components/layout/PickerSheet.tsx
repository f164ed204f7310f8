import { useState } from 'react';
import { searchByName } from '@/logic/history/search';
import { commonText } from '@/wording/common';
import { SearchField } from '../fields/SearchField';
import { CardList, ListHead } from './CardList';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Vacant } from './Vacant';

interface Props<Entry> {
  title: string;
  searchLabel: string;
  /** Shown when there is nothing to search. */
  emptyText?: { title: string; body: string };
  problem?: string | null;
  entries: Entry[];
  describe(entry: Entry): Partial<ListRowProps>;
  onPick(entry: Entry): void;
  onClose(): void;
}

export function PickerSheet<Entry extends { id: string; name: string }>(props: Props<Entry>) {
  const { title, searchLabel, emptyText, problem, entries, describe, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  return (
    <Sheet title={title} problem={problem} onClose={onClose} holdsList>
      <ListHead>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </ListHead>
      <CardList
        query={query}
        entries={searchByName(entries, query)}
        renderRow={(entry) => (
          <ListRow label={entry.name} {...describe(entry)} onPress={() => onPick(entry)} />
        )}
        empty={
          <Vacant
            icon="search-outline"
            title={commonText.noMatches}
            {...(entries.length ? null : emptyText)}
          />
        }
      />
    </Sheet>
  );
}
