import { useState } from 'react';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { inCurrency } from '@/logic/numbers/currencies';
import type { PlatformProfile } from '@/logic/records/data';
import { summariseProfile } from '@/logic/sale/profiles';
import { useFormatterFor, useStored } from '@/state/hooks';
import { profileText } from '@/wording/settings';
import { ProfileSheet } from './ProfileSheet';

export function ProfilesGroup() {
  const profiles = useStored('profiles');
  const formatFor = useFormatterFor();
  const [editing, setEditing] = useState<{ profile?: PlatformProfile } | null>(null);
  return (
    <Group title={profileText.title} note={profileText.note}>
      {profiles.map((profile) => (
        <ListRow
          key={profile.id}
          label={profile.name}
          detail={summariseProfile(profile, formatFor(profile.currency))}
          value={inCurrency(profile, formatFor().currency) ? undefined : profile.currency}
          onPress={() => setEditing({ profile })}
        />
      ))}
      <ListRow
        ink="action"
        icon="add-circle-outline"
        label={profileText.add}
        onPress={() => setEditing({})}
      />
      {editing && <ProfileSheet {...editing} onClose={() => setEditing(null)} />}
    </Group>
  );
}
