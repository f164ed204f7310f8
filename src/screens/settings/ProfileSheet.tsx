import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/fields/Chips';
import { FeeRow } from '@/components/fields/FeeRow';
import { NameRow } from '@/components/fields/NameRow';
import { NumberRow } from '@/components/fields/NumberRow';
import { Button } from '@/components/layout/Buttons';
import { Group, useCardStyles } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { readForm } from '@/logic/numbers/formReader';
import type { PlatformProfile } from '@/logic/records/data';
import { putRecords } from '@/logic/records/edits';
import { exampleProfiles, profileToForm, readProfile } from '@/logic/sale/profileForm';
import { useFormatter, useWorkspace } from '@/state/hooks';
import { newId } from '@/state/ids';
import { useSubmit } from '@/state/useSubmit';
import { commonText } from '@/wording/common';
import { feeLabels, whatToFix } from '@/wording/fields';
import { profileText as text } from '@/wording/settings';

interface Props {
  profile?: PlatformProfile;
  /** For a new profile's amounts, where it is not the setting's. */
  currency?: string;
  onSaved?(profile: PlatformProfile): void;
  onClose(): void;
}

export function ProfileSheet({ profile, currency, onSaved, onClose }: Props) {
  const card = useCardStyles();
  const { records } = useWorkspace();
  const format = useFormatter(profile?.currency ?? currency);
  const [pristine] = useState(() => profileToForm(profile, format));
  const [form, setForm] = useState(pristine);
  const { problem, setProblem, submit } = useSubmit();
  const reading = readForm(format, (reader) => readProfile(form, reader, format.currency));
  const editFee = (kind: 'platform' | 'payment', terms: Partial<typeof form.platform>) =>
    setForm((current) => ({ ...current, [kind]: { ...current[kind], ...terms } }));

  function save() {
    if (!reading.inputs) return setProblem(whatToFix(reading));
    const saved = { id: profile?.id ?? newId(), ...reading.inputs };
    void submit(
      () => records.attempt(({ profiles }) => ({ profiles: putRecords(profiles, [saved]) })),
      () => {
        onClose();
        onSaved?.(saved);
      },
    );
  }

  return (
    <Sheet
      title={profile ? text.edit : text.add}
      unsaved={form !== pristine}
      problem={problem}
      onClose={onClose}
      footer={<Button kind="filled" label={commonText.save} onPress={save} />}
    >
      {!profile && (
        <Group title={text.examples} note={text.examplesNote}>
          <View style={[card.row, card.strip]}>
            <ChipStrip wraps>
              {exampleProfiles(format.currency).map((example) => (
                <Chip
                  key={example.name}
                  label={example.name}
                  onPress={() => setForm(profileToForm(example, format))}
                />
              ))}
            </ChipStrip>
          </View>
        </Group>
      )}
      <Group>
        <NameRow
          value={form.name}
          placeholder={text.namePlaceholder}
          onChange={(name) => setForm({ ...form, name })}
        />
        <FeeRow
          percentOnly
          withoutFixed
          label={feeLabels.platform}
          fee={form.platform}
          format={format}
          onChange={(terms) => editFee('platform', terms)}
        />
        <NumberRow
          label={text.fixedFee}
          value={form.platform.fixed}
          mark={reading.marks.fixedFee}
          money={format}
          onChange={(fixed) => editFee('platform', { fixed })}
        />
        <FeeRow
          percentOnly
          label={feeLabels.payment}
          fee={form.payment}
          format={format}
          onChange={(terms) => editFee('payment', terms)}
        />
      </Group>
      {profile && (
        <Group>
          <ListRow
            ink="danger"
            icon="trash-outline"
            label={text.delete}
            onPress={() => submit(() => records.deleteProfile(profile), onClose)}
          />
        </Group>
      )}
    </Sheet>
  );
}
