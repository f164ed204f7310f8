import type { CalculatorType } from '../records/data';
import type { RecipeForm, SaleForm, TargetForm, VatForm } from '../records/forms';
import type { RecipeInputs, SaleInputs, TargetInputs, VatInputs } from '../records/inputs';
import type { Calculator } from './calculator';
import { costCalculator } from './cost';
import { discountCalculator } from './discount';
import { deliveryCalculator, marginCalculator } from './margin';
import { targetCalculator } from './target';
import { vatCalculator } from './vat';

interface Shapes {
  margin: [SaleForm, SaleInputs];
  delivery: [SaleForm, SaleInputs];
  discount: [SaleForm, SaleInputs];
  target: [TargetForm, TargetInputs];
  cost: [RecipeForm, RecipeInputs];
  vat: [VatForm, VatInputs];
}

export type FormOf<Type extends CalculatorType> = Shapes[Type][0];
export type InputsOf<Type extends CalculatorType> = Shapes[Type][1];

const CALCULATORS: { [Type in CalculatorType]: Calculator<FormOf<Type>, InputsOf<Type>> } = {
  margin: marginCalculator,
  delivery: deliveryCalculator,
  discount: discountCalculator,
  target: targetCalculator,
  cost: costCalculator,
  vat: vatCalculator,
};

export const calculatorFor = <Type extends CalculatorType>(
  type: Type,
): Calculator<FormOf<Type>, InputsOf<Type>> => CALCULATORS[type];
