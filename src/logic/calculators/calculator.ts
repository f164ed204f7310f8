import type { Formatter } from '../numbers/format';
import type { FormReader } from '../numbers/formReader';
import type { Outcome, TableRow } from '../outcome/outcome';
import type { FormDefaults } from '../sale/saleForm';

/** Form text → inputs → a plain description. Saving, History and reports need nothing else. */
export interface Calculator<Form, Inputs> {
  blank(defaults: FormDefaults, format: Formatter): Form;
  toForm(inputs: Inputs, format: Formatter): Form;
  read(form: Form, reader: FormReader): Inputs;
  /** With null, gives the same figures with a dash in each. */
  describe(inputs: Inputs | null, format: Formatter): Outcome;
  listInputs(inputs: Inputs, format: Formatter): TableRow[];
}
