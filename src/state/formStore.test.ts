import { expect, test } from 'vitest';
import { formatIn } from '../../dev/records';
import { launch } from '../../test/support/launch';
import { memoryStorage } from '../../test/support/memoryStorage';
import { createFormStore } from './formStore';

const INITIAL_FORM = { amount: '', vatRate: '20', amountIs: 'net' };

async function createVatFormStore() {
  const { drafts } = await launch(memoryStorage());
  const formStore = createFormStore({
    drafts,
    type: 'vat',
    draftKey: 'vat',
    initialForm: INITIAL_FORM,
    format: formatIn(),
  });
  return { drafts, formStore };
}

test('getSnapshot parses the edited form', async () => {
  const { formStore } = await createVatFormStore();
  formStore.editForm({ amount: '12,5' });
  expect(formStore.getSnapshot().reading.inputs).toEqual({ amount: 12.5, vatRate: 20, amountIs: 'net' });
});

test('getSnapshot returns the same object until the form changes', async () => {
  const { formStore } = await createVatFormStore();
  const snapshot = formStore.getSnapshot();
  expect(formStore.getSnapshot()).toBe(snapshot);
  formStore.editForm({ amount: '1' });
  expect(formStore.getSnapshot()).not.toBe(snapshot);
});

test('getOutcome returns the same object for one snapshot', async () => {
  const { formStore } = await createVatFormStore();
  const outcome = formStore.getSnapshot().getOutcome();
  expect(formStore.getSnapshot().getOutcome()).toBe(outcome);
});

test('editing back to initialForm removes the draft', async () => {
  const { drafts, formStore } = await createVatFormStore();
  formStore.editForm({ amount: '1' });
  expect(drafts.store.getState()).toHaveProperty('vat');
  formStore.editForm({ amount: '' });
  expect(drafts.store.getState()).toEqual({});
});

test("editing back to initialForm keeps a draft's currency", async () => {
  const { drafts, formStore } = await createVatFormStore();
  drafts.put('vat', { type: 'vat', currency: 'KRW', form: { ...INITIAL_FORM, amount: '1' } });
  formStore.editForm({ amount: '' });
  expect(drafts.store.getState().vat.currency).toBe('KRW');
});
