import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { useCardStyles } from '@/components/layout/Card';
import { inCurrency } from '@/logic/numbers/currencies';
import type { PlatformProfile } from '@/logic/records/data';
import type { ChargesForm } from '@/logic/records/forms';
import { formUsesProfile, profileFeeForms, replaceFees } from '@/logic/sale/profiles';
import type { FormStore } from '@/state/formStore';
import { useStored, useWorkspace } from '@/state/hooks';
import { useFormValue } from '@/state/useForm';
import { profileText } from '@/wording/settings';
import { ProfileSheet } from '../settings/ProfileSheet';

export function ProfileChips({ formStore }: { formStore: FormStore<ChargesForm> }) {
  const { format, editForm } = formStore;
  const fees = useFormValue(formStore, ({ form }) => form.fees);
  const { toasts } = useWorkspace();
  const profiles = useStored('profiles');
  const card = useCardStyles();
  const [adding, setAdding] = useState(false);

  function apply(profile: PlatformProfile) {
    if (inCurrency(profile, format.currency))
      editForm((form) => ({ fees: replaceFees(form.fees, profileFeeForms(profile, format)) }));
    else toasts.fail(profileText.otherCurrency(profile.name, profile.currency, format.currency));
  }

  return (
    <View style={[card.row, card.strip]}>
      <ChipStrip>
        {profiles.map((profile) => (
          <Chip
            key={profile.id}
            label={profile.name}
            chosen={formUsesProfile(fees, profile, format)}
            onPress={() => apply(profile)}
          />
        ))}
        <Chip icon="add" label={profileText.add} onPress={() => setAdding(true)} />
      </ChipStrip>
      {adding && <ProfileSheet currency={format.currency} onSaved={apply} onClose={() => setAdding(false)} />}
    </View>
  );
}
