import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { SearchField } from '@/components/fields/SearchField';
import { IconButton } from '@/components/layout/Buttons';
import { Card, Footnote } from '@/components/layout/Card';
import { CardList, ListHead } from '@/components/layout/CardList';
import { Sheet } from '@/components/layout/Sheet';
import { Vacant } from '@/components/layout/Vacant';
import { now } from '@/logic/dates';
import { filterHistory, HISTORY_ORDERS, type HistoryOrder, orderHistory } from '@/logic/history/listing';
import { searchByName } from '@/logic/history/search';
import { type Calculation, CALCULATOR_TYPES, type CalculatorType } from '@/logic/records/data';
import { historyCsv } from '@/logic/report/csv';
import { fileNameFor } from '@/logic/report/fileName';
import { useFormatterFor, useStored, useUnreadable, useWorkspace } from '@/state/hooks';
import { typeNames } from '@/wording/calculators';
import { commonText } from '@/wording/common';
import { historyText as text } from '@/wording/history';
import { RecoveryNotice } from '../settings/RecoveryNotice';
import { Page } from '../shell/Page';
import { HistoryRow } from './HistoryRow';
import { ItemSheet } from './ItemSheet';

interface Filter {
  type: CalculatorType | null;
  frequentOnly: boolean;
}

const NO_FILTER: Filter = { type: null, frequentOnly: false };

function FilterChips({ filter, onChange }: { filter: Filter; onChange(filter: Filter): void }) {
  const { type: chosenType, frequentOnly } = filter;
  return (
    <ChipStrip>
      <Chip label={text.all} chosen={!chosenType && !frequentOnly} onPress={() => onChange(NO_FILTER)} />
      <Chip
        label={text.frequent}
        icon="star"
        chosen={frequentOnly}
        onPress={() => onChange({ ...filter, frequentOnly: !frequentOnly })}
      />
      {CALCULATOR_TYPES.map((type) => (
        <Chip
          key={type}
          label={typeNames[type]}
          chosen={type === chosenType}
          onPress={() => onChange({ ...filter, type: type === chosenType ? null : type })}
        />
      ))}
    </ChipStrip>
  );
}

function SavedItems({ items }: { items: Calculation[] }) {
  const { handOver, toasts } = useWorkspace();
  const formatFor = useFormatterFor();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [order, setOrder] = useState<HistoryOrder>('recent');
  const [sorting, setSorting] = useState(false);
  const [menu, setMenu] = useState<{ item: Calculation; renaming: boolean } | null>(null);

  // The typed letter is drawn first, and the list follows.
  const settledQuery = useDeferredValue(query);
  const ordered = useMemo(() => orderHistory(items, order), [items, order]);
  const listed = useMemo(
    () => searchByName(filterHistory(ordered, filter.type, filter.frequentOnly), settledQuery),
    [ordered, filter, settledQuery],
  );

  function exportCsv() {
    if (listed.length === 0) return toasts.fail(text.nothingListed);
    void handOver('shareFile', text.exportFailed, {
      text: historyCsv(listed, formatFor),
      fileName: fileNameFor('history', now(), 'csv'),
      mimeType: 'text/csv',
    });
  }

  function showAll() {
    setQuery('');
    setFilter(NO_FILTER);
  }

  function sortBy(chosen: HistoryOrder) {
    setOrder(chosen);
    setSorting(false);
  }

  return (
    <Page
      isTab
      holdsList
      title={text.title}
      headerActions={
        <>
          <IconButton icon="swap-vertical-outline" label={text.sort} onPress={() => setSorting(true)} />
          <IconButton icon="download-outline" label={text.exportCsv} onPress={exportCsv} />
        </>
      }
    >
      <ListHead>
        <SearchField label={text.search} value={query} onChange={setQuery} />
        <FilterChips filter={filter} onChange={setFilter} />
      </ListHead>
      <GestureHandlerRootView>
        <CardList
          query={JSON.stringify([settledQuery, filter, order])}
          entries={listed}
          renderRow={(item) => <HistoryRow item={item} onMenu={setMenu} />}
          header={<Footnote>{`${text.count(listed.length, items.length)} · ${text.orders[order]}`}</Footnote>}
          empty={
            <Vacant
              icon="search-outline"
              title={commonText.noMatches}
              body={text.noMatchBody}
              action={{ label: text.showAll, onPress: showAll }}
            />
          }
        />
      </GestureHandlerRootView>
      {menu && <ItemSheet {...menu} onClose={() => setMenu(null)} />}
      {sorting && (
        <Sheet title={text.sort} onClose={() => setSorting(false)}>
          <Card>
            <ChoiceRow
              quiet
              label={text.sort}
              options={HISTORY_ORDERS}
              names={text.orders}
              value={order}
              onChange={sortBy}
            />
          </Card>
        </Sheet>
      )}
    </Page>
  );
}

export function HistoryScreen() {
  const items = useStored('calculations');
  const isUnreadable = useUnreadable().some(({ key }) => key === 'calculations');
  if (items.length > 0) return <SavedItems items={items} />;
  return (
    <Page isTab title={text.title}>
      <RecoveryNotice />
      {!isUnreadable && (
        <Vacant
          icon="time-outline"
          title={text.emptyTitle}
          body={text.emptyBody}
          action={{ label: commonText.goHome, onPress: () => router.navigate('/') }}
        />
      )}
    </Page>
  );
}
