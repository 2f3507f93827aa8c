import { buildMarkup, type Content, type Markup } from './markup';

export interface Column {
  title: Content;
  /** A class of the stylesheet. Only the default, `text`, wraps and takes the remaining width. */
  layout?: 'text' | 'compact' | 'number' | 'period';
}

/** Returns a second, smaller line for a cell. */
export function renderDetail(content: string | null): Markup | null {
  return content === null ? null : buildMarkup`<div class="detail">${content}</div>`;
}

/** Omits a column in which every cell is null. */
export function renderTable(columns: Column[], rows: Content[][]): Markup {
  const usedColumns = columns
    .map(({ title, layout = 'text' }, index) => ({ title, layout, index }))
    .filter(({ index }) => rows.some((row) => row[index] !== null));

  const headerCells = usedColumns.map(
    ({ title, layout }) => buildMarkup`<th class="${layout}">${title}</th>`,
  );
  const bodyRows = rows.map((row) => {
    const cells = usedColumns.map(
      ({ layout, index }) => buildMarkup`<td class="${layout}">${row[index] ?? null}</td>`,
    );
    return buildMarkup`<tr>${cells}</tr>`;
  });
  return buildMarkup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

interface Section {
  title: string;
  description?: string;
  content?: Content;
  avoidsPageBreak?: boolean;
}

export function renderSection({
  title,
  description,
  content = null,
  avoidsPageBreak,
}: Section): Markup {
  const paragraph = description === undefined ? null : buildMarkup`<p>${description}</p>`;
  const className = avoidsPageBreak ? 'unbroken' : '';
  return buildMarkup`<section class="${className}"><header><h2>${title}</h2>${paragraph}</header>${content}</section>`;
}
