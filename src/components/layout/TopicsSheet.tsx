import type { HelpTopic } from '@/wording/help';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { Words } from './Words';

export function TopicsSheet({
  title,
  topics,
  onClose,
}: {
  title: string;
  topics: HelpTopic[];
  onClose(): void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {topics.map(({ question, answer }) => (
        <Card key={question} padded>
          <Words role="heading" aria-level={2} strong>
            {question}
          </Words>
          <Words size="body" ink="secondary">
            {answer}
          </Words>
        </Card>
      ))}
    </Sheet>
  );
}
