import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { ResultCard } from '@/components/results/ResultCard';
import { describeSummary, extremeTables, summariseHistory } from '@/logic/pro/summary';
import { useFormatter, useStored } from '@/state/hooks';
import { typeNames } from '@/wording/calculators';
import { openItem } from '../calculators/useCalculator';
import { behindPaywall, NothingSaved, ToolPage } from './ToolPage';

function HistorySummary() {
  const format = useFormatter();
  const summary = summariseHistory(useStored('calculations'), format);
  if (summary.total === 0) return <NothingSaved tool="summary" currency={format.currency} />;

  const outcome = describeSummary(summary, format);
  return (
    <ToolPage
      tool="summary"
      report={{ format, outcome: { ...outcome, breakdown: extremeTables(summary, format) }, inputs: [] }}
    >
      <ResultCard outcome={outcome} />
      {summary.extremes.map(({ title, entries }) => (
        <Group key={title} title={title}>
          {entries.map(({ item, margin, tone }) => (
            <ListRow
              key={item.id}
              label={item.name}
              detail={typeNames[item.type]}
              value={format.percent(margin)}
              valueInk={tone}
              onPress={() => openItem(item)}
            />
          ))}
        </Group>
      ))}
    </ToolPage>
  );
}

export const SummaryScreen = behindPaywall('summary', HistorySummary);
