import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@/logic/outcome/outcome';
import { space } from '@/theme';
import { resultLabels } from '@/wording/results';
import { TextButton } from '../layout/Buttons';
import { Card, useCardStyles } from '../layout/Card';
import { Notice } from '../layout/Notice';
import { Words } from '../layout/Words';
import { Bars } from './Bars';
import { FigureGrid } from './FigureGrid';
import { Headline } from './Headline';
import { TableView } from './TableView';
import { Announcer } from './Announcer';

interface Props {
  outcome: Outcome;
  /** What to do to get a result. */
  prompt?: string;
  /** Text buttons for the card's last row. */
  actions?: ReactNode;
  startsOpen?: boolean;
}

export function ResultCard({ outcome, prompt, actions, startsOpen = false }: Props) {
  const { headline, status, sentence, refusal, figures, bars, summary, notes, breakdown, working } = outcome;
  const card = useCardStyles();
  const [open, setOpen] = useState(startsOpen);
  const remarks = [sentence, prompt].filter(Boolean);

  return (
    <Card padded>
      <Headline headline={headline} status={status} />
      <Bars bars={bars} />
      {remarks.map((remark, at) => (
        <Words key={at} size="note" ink="secondary" centred>
          {remark}
        </Words>
      ))}
      {refusal ? <Notice kind="error" text={refusal} /> : null}
      <FigureGrid figures={figures} />
      {summary && <TableView table={summary} />}
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note, at) => (
            <Words key={at} size="note" centred>
              {note}
            </Words>
          ))}
        </View>
      )}
      {(breakdown.length > 0 || Boolean(actions)) && (
        <View style={[card.spread, styles.actions]}>
          <View style={styles.toggle}>
            {breakdown.length > 0 && (
              <TextButton
                label={working ? resultLabels.working : resultLabels.breakdown}
                expanded={open}
                onPress={() => setOpen(!open)}
              />
            )}
          </View>
          {actions}
        </View>
      )}
      {open &&
        breakdown.map((table) => (
          <TableView key={table.title} table={table} titled={table.title !== resultLabels.breakdown} />
        ))}
      {open && working && (
        <Words size="note" ink="secondary">
          {working.join(' ')}
        </Words>
      )}
      <Announcer headline={headline} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.tight },
  actions: { marginVertical: -space.inner },
  toggle: { maxWidth: '100%' },
});
