import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { formatCategories } from '@/lib/advisorLabels';
import type { ScreenProps } from '@/navigation/routes';
import { useGetAdvisorContextQuery } from '@/store/advisor.api';

const ROLE_TITLES = { user: 'You', assistant: 'Advisor' };

function SentText({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-1.5">
      <SectionTitle title={title} />
      <Card>
        <Text variant="secondary" tone="foreground" selectable>
          {text}
        </Text>
      </Card>
    </View>
  );
}

export function AdvisorContextScreen({ route: { params } }: ScreenProps<'AdvisorContext'>) {
  const query = useGetAdvisorContextQuery(params);
  return (
    <Page title="What is sent">
      {params.categories.includes('messages') ? (
        <QueryContent query={query}>
          {({ systemText, messages }) => (
            <>
              <Notice
                message={`This is the exact text that goes with your next message when you share ${formatCategories(params.categories)}.`}
              />
              <SentText title="Instructions and your data" text={systemText} />
              {messages.map(({ role, text }, index) => (
                <SentText key={index} title={ROLE_TITLES[role]} text={text} />
              ))}
            </>
          )}
        </QueryContent>
      ) : (
        <Notice message="Nothing. Without Messages, chat makes no request at all." />
      )}
    </Page>
  );
}
