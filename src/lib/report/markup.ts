/** HTML that is safe to embed as it is. */
export interface Markup {
  source: string;
}

export type MarkupContent = Markup | string | number | null | undefined | false | MarkupContent[];

function toSource(content: MarkupContent): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(toSource).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function markup(strings: TemplateStringsArray, ...contents: MarkupContent[]): Markup {
  return { source: strings.map((text, index) => text + toSource(contents[index])).join('') };
}

interface TableColumn {
  title: string;
  widthPercent: number;
  isNumeric?: boolean;
}

/** Each group of rows stays on one page where it fits, and the header repeats on every page. */
export function renderTable(columns: TableColumn[], rowGroups: MarkupContent[][][]): Markup {
  const getClassName = (index: number) => (columns[index]?.isNumeric ? 'numeric' : '');
  const headerCells = columns.map(
    ({ title, widthPercent }, index) =>
      markup`<th class="${getClassName(index)}" style="width:${widthPercent}%">${title}</th>`,
  );
  const renderRow = (cells: MarkupContent[]) =>
    markup`<tr>${cells.map((cell, index) => markup`<td class="${getClassName(index)}">${cell}</td>`)}</tr>`;
  const bodies = rowGroups.map((rows) => markup`<tbody>${rows.map(renderRow)}</tbody>`);
  return markup`<table><thead><tr>${headerCells}</tr></thead>${bodies}</table>`;
}

export function renderFootnote(text: string): Markup {
  return markup`<p class="footnote">${text}</p>`;
}
