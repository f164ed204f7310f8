import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/layout/Buttons';
import { Card, Footnote, useCardStyles } from '@/components/layout/Card';
import { Notice } from '@/components/layout/Notice';
import { Vacant } from '@/components/layout/Vacant';
import { Words } from '@/components/layout/Words';
import { Bars } from '@/components/results/Bars';
import { Headline } from '@/components/results/Headline';
import { TableView } from '@/components/results/TableView';
import { dayLabel, now } from '@/logic/dates';
import { type Calculation, CALCULATOR_TYPES, type CalculatorType } from '@/logic/records/data';
import { calculatorReport, type Report, reportTables } from '@/logic/report/report';
import { useFormatter } from '@/state/hooks';
import { useForm, useFormSnapshot, useSavedItem } from '@/state/useForm';
import { APP_NAME, commonText, DISCLAIMER } from '@/wording/common';
import { reportText as text } from '@/wording/report';
import { goHome, Page } from '../shell/Page';
import { useReportActions } from './useReportActions';

function Preview({ report }: { report: Report | null | undefined }) {
  const card = useCardStyles();
  const { savePdf, print, sharePdf } = useReportActions();
  if (!report || report.outcome.refusal) {
    return (
      <Page title={text.title}>
        <Vacant
          icon="document-text-outline"
          title={text.emptyTitle}
          body={report?.outcome.refusal ?? text.emptyBody}
          action={{ label: commonText.goHome, onPress: goHome }}
        />
      </Page>
    );
  }

  const { headline, status, sentence, bars, notes, working = [] } = report.outcome;
  const remarks = [...notes, ...working];
  return (
    <Page
      title={text.title}
      footer={
        <ButtonRow>
          <Button kind="filled" label={text.savePdf} onPress={() => savePdf(report)} />
          <Button icon="print-outline" label={text.print} onPress={() => print(report)} />
          <Button icon="share-outline" label={text.share} onPress={() => sharePdf(report)} />
        </ButtonRow>
      }
    >
      <Card padded>
        <View style={card.spread}>
          <Words size="body" ink="action" strong>
            {APP_NAME}
          </Words>
          <Words size="note" ink="secondary">
            {dayLabel(now())}
          </Words>
        </View>
        <View>
          <Words role="heading" aria-level={2} size="display" strong>
            {report.name}
          </Words>
          <Words size="note" ink="secondary">
            {text.subtitle(report.kind, report.format.currency)}
          </Words>
        </View>
        <Headline headline={headline} status={status} scope="report" />
        <Bars bars={bars} withLegend />
        {sentence ? <Words size="body">{sentence}</Words> : null}
      </Card>
      {reportTables(report).map((table) => (
        <Card key={table.title} padded>
          <TableView table={table} titled scope="report" />
        </Card>
      ))}
      {remarks.length > 0 && <Notice text={remarks.join('\n')} />}
      <Footnote>{DISCLAIMER}</Footnote>
    </Page>
  );
}

function FormPreview({ type, item }: { type: CalculatorType; item?: Calculation }) {
  const formStore = useForm(type, item);
  const { inputs } = useFormSnapshot(formStore).reading;
  return <Preview report={inputs && calculatorReport(type, inputs, formStore.format, item?.name)} />;
}

/** With `type`, reports that calculator's form as it stands; with only `id`, the saved item. */
export function ReportScreen() {
  const params = useLocalSearchParams<{ type?: string; id?: string }>();
  const item = useSavedItem(params.id);
  const format = useFormatter(item?.currency);
  const type = CALCULATOR_TYPES.find((known) => known === params.type);
  if (type) return <FormPreview type={type} item={item} />;
  return <Preview report={item && calculatorReport(item.type, item.inputs, format, item.name)} />;
}
