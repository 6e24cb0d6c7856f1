import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';

interface LegalPageProps {
  title: string;
  effectiveDate: string;
  summary: string;
  /** Paragraphs by heading, in display order. */
  sections: Record<string, string[]>;
}

export function LegalPage({ title, effectiveDate, summary, sections }: LegalPageProps) {
  return (
    <Page title={title} subtitle={`Effective ${effectiveDate}`}>
      <View className="rounded-3xl bg-accent-tint p-5">
        <Text variant="strong">{summary}</Text>
      </View>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Card key={heading} className="gap-2 p-5">
          <Text variant="strong" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Page>
  );
}
