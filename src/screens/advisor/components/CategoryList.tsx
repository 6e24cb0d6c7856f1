import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { DATA_CATEGORIES, type DataCategory } from '@/domain/advisor/dataCategory';
import { CATEGORY_LABELS } from '@/lib/advisorLabels';

const CATEGORY_DESCRIPTIONS: Record<DataCategory, string> = {
  messages: 'What you type in a conversation',
  protocol: 'Compounds, notes, schedules, stock',
  doses: '90 days, with names, sites and notes',
  labs: 'Recent and flagged results',
  biometrics: 'Latest readings and notes',
  memory: 'Goals, constraints and decisions',
};

interface CategoryListProps {
  categories: DataCategory[];
  onChange: (categories: DataCategory[]) => void;
}

export function CategoryList({ categories, onChange }: CategoryListProps) {
  function toggleCategory(toggled: DataCategory) {
    onChange(
      DATA_CATEGORIES.filter((category) =>
        category === toggled ? !categories.includes(category) : categories.includes(category),
      ),
    );
  }

  return (
    <>
      {!categories.includes('messages') && (
        <Notice
          tone="warning"
          message="The advisor needs Messages to read your question. Without it, chat sends nothing."
        />
      )}
      <ListSection>
        {DATA_CATEGORIES.map((category) => (
          <ChoiceRow
            key={category}
            role="checkbox"
            title={CATEGORY_LABELS[category]}
            description={CATEGORY_DESCRIPTIONS[category]}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ListSection>
    </>
  );
}
