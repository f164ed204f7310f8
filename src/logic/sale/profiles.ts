import { feeText } from '@/wording/fields';
import type { Formatter } from '../numbers/format';
import type { PlatformProfile } from '../records/data';
import type { FeeForm } from '../records/forms';
import { type Fee, FEE_KINDS, type FeeKind } from '../records/inputs';
import { chargesSomething, emptyFee, feeToForm, summariseFee } from './feeForm';

type ProfileRates = Omit<PlatformProfile, 'id' | 'name'>;

export function profileFees(profile: ProfileRates): [platform: Fee, payment: Fee] {
  return [
    { ...emptyFee('platform'), value: profile.percentFee, ...profile.platformTerms, fixed: profile.fixedFee },
    { ...emptyFee('payment'), value: profile.paymentPercent, ...profile.paymentTerms },
  ];
}

/** A profile replaces the platform and payment fees; the other costs stay. */
export function replaceFees<Entry extends { kind: FeeKind }>(fees: Entry[], replacements: Entry[]): Entry[] {
  const kept = fees.filter((fee) => !replacements.some(({ kind }) => kind === fee.kind));
  return FEE_KINDS.flatMap((kind) => [...kept, ...replacements].filter((fee) => fee.kind === kind));
}

export const profileFeeForms = (profile: ProfileRates, format: Formatter): FeeForm[] =>
  profileFees(profile).map((fee) => feeToForm(fee, format));

export function formUsesProfile(fees: FeeForm[], profile: ProfileRates, format: Formatter): boolean {
  return profileFeeForms(profile, format).every((wanted) =>
    fees.some((fee) => Object.entries(wanted).every(([term, text]) => fee[term as keyof FeeForm] === text)),
  );
}

export function summariseProfile(profile: ProfileRates, format: Formatter): string {
  const fees = profileFees(profile).filter(chargesSomething);
  return fees.map((fee) => `${fee.label} ${summariseFee(fee, format)}`).join(' · ') || feeText.none;
}
