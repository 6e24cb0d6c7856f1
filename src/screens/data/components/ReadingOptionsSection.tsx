import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { listAnswers } from '@/domain/import/ambiguity';
import { findField } from '@/domain/import/importFields';
import { formatList } from '@/lib/formatText';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';

const MAX_LISTED_HEADERS = 6;

interface ReadingOptionsSectionProps {
  session: ImportSession;
  step: StepNamed<'review'>;
}

/** Lets the user change the columns, or answer a question again. */
export function ReadingOptionsSection({ session, step }: ReadingOptionsSectionProps) {
  const { file, options } = step;
  const unusedHeaders = file.spreadsheet.headers.filter(
    (header, columnIndex) => header && !findField(options.layout, columnIndex),
  );
  const unlistedCount = unusedHeaders.length - MAX_LISTED_HEADERS;
  const listedHeaders = [
    ...unusedHeaders.slice(0, MAX_LISTED_HEADERS),
    ...(unlistedCount > 0 ? [`${unlistedCount} more`] : []),
  ];

  return (
    <ListSection title="How the file was read">
      <ListRow
        title="Columns"
        description={
          listedHeaders.length > 0 ? `Not imported: ${formatList(listedHeaders)}` : 'All imported'
        }
        onPress={() => session.editColumns(step)}
      />
      {listAnswers(options.answers).map(({ topic, title, label }) => (
        <ListRow
          key={topic}
          title={title}
          value={label}
          onPress={() =>
            session.reviewFile(file, {
              ...options,
              answers: { ...options.answers, [topic]: undefined },
            })
          }
        />
      ))}
    </ListSection>
  );
}
