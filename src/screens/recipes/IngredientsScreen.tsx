import { useState } from 'react';
import { SearchField } from '@/components/fields/SearchField';
import { Button, ButtonRow } from '@/components/layout/Buttons';
import { CardList, ListHead } from '@/components/layout/CardList';
import { ListRow } from '@/components/layout/ListRow';
import { Vacant } from '@/components/layout/Vacant';
import { searchByName, sortByName } from '@/logic/history/search';
import { describeSupply, usersBySource } from '@/logic/recipes/links';
import type { Ingredient } from '@/logic/records/data';
import { useFormatterFor, useStored } from '@/state/hooks';
import { commonText } from '@/wording/common';
import { ingredientText as text } from '@/wording/recipes';
import { RecoveryNotice } from '../settings/RecoveryNotice';
import { Page } from '../shell/Page';
import { IngredientSheet } from './IngredientSheet';

export function IngredientsScreen() {
  const ingredients = useStored('ingredients');
  const users = usersBySource(useStored('calculations'));
  const formatFor = useFormatterFor();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ ingredient?: Ingredient } | null>(null);

  function renderRow(ingredient: Ingredient) {
    const { id, name, currency } = ingredient;
    const prefix = currency === formatFor().currency ? '' : `${currency} `;
    return (
      <ListRow
        label={name}
        detail={text.usage(users.get(id)?.length ?? 0)}
        value={prefix + describeSupply(ingredient, formatFor(currency))}
        onPress={() => setEditing({ ingredient })}
      />
    );
  }

  return (
    <Page
      title={text.title}
      help="cost"
      holdsList
      footer={
        <ButtonRow>
          <Button kind="filled" icon="add" label={text.add} onPress={() => setEditing({})} />
        </ButtonRow>
      }
    >
      {ingredients.length > 0 && (
        <ListHead>
          <SearchField label={text.search} value={query} onChange={setQuery} />
        </ListHead>
      )}
      <CardList
        query={query}
        entries={searchByName(sortByName(ingredients), query)}
        renderRow={renderRow}
        header={<RecoveryNotice />}
        empty={
          ingredients.length ? (
            <Vacant icon="search-outline" title={commonText.noMatches} body={text.noMatchBody} />
          ) : (
            <Vacant icon="basket-outline" title={text.emptyTitle} body={text.emptyBody} />
          )
        }
      />
      {editing && (
        <IngredientSheet
          {...editing}
          users={users.get(editing.ingredient?.id ?? '') ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
