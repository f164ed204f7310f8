import { labels } from '@/wording/fields';
import { profileText } from '@/wording/settings';
import { usualDecimals } from '../numbers/currencies';
import type { Formatter } from '../numbers/format';
import type { FormReader } from '../numbers/formReader';
import type { PlatformProfile } from '../records/data';
import type { FeeTerms } from '../records/inputs';
import { feeToForm, hasTerms, readFee } from './feeForm';
import { profileFees } from './profiles';

type UnsavedProfile = Omit<PlatformProfile, 'id'>;

const NO_FEES = { name: '', percentFee: 0, fixedFee: 0, paymentPercent: 0 };

/** Generic on purpose: a real platform's rates would go stale in an offline app. */
export function exampleProfiles(currency: string): UnsavedProfile[] {
  const { card, marketplace, delivery } = profileText.exampleNames;
  const fixed = usualDecimals(currency) === 0 ? 0 : 0.3;
  return [
    { ...NO_FEES, name: card, paymentPercent: 2.9, paymentTerms: { fixed } },
    { name: marketplace, percentFee: 10, fixedFee: fixed, paymentPercent: 3 },
    { ...NO_FEES, name: delivery, percentFee: 25, paymentPercent: 3 },
  ];
}

export function profileToForm(profile: UnsavedProfile | undefined, format: Formatter) {
  const [platform, payment] = profileFees(profile ?? NO_FEES);
  return {
    name: profile?.name ?? '',
    platform: feeToForm(platform, format),
    payment: feeToForm(payment, format),
  };
}

function termsOf({ fixed, per, base, min, cap, taxRate }: FeeTerms): FeeTerms | undefined {
  const terms = { fixed, per, base, min, cap, taxRate };
  return hasTerms(terms) ? terms : undefined;
}

export function readProfile(
  form: ReturnType<typeof profileToForm>,
  reader: FormReader,
  currency: string,
): UnsavedProfile {
  const name = reader.name(labels.name, form.name);
  const platform = readFee({ ...form.platform, fixed: '' }, reader);
  const fixedFee = reader.optional('fixedFee', profileText.fixedFee, form.platform.fixed);
  const payment = readFee(form.payment, reader);
  const holdsMoney = fixedFee > 0 || [platform, payment].some((fee) => fee.fixed || fee.min || fee.cap);
  return {
    name,
    percentFee: platform.value,
    fixedFee,
    paymentPercent: payment.value,
    platformTerms: termsOf(platform),
    paymentTerms: termsOf(payment),
    currency: holdsMoney ? currency : undefined,
  };
}
