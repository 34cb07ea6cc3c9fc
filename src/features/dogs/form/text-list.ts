/** The state of a list field. `draft` is text that was typed but not yet added. */
export interface TextList {
  items: string[];
  draft: string;
}

/** Appends the comma-separated entries of `draft` to `items`, without those that differ only in case. */
export function mergeDraft({ items, draft }: TextList): string[] {
  // A comma between digits is a decimal separator.
  const entries = draft.split(/[;\n]|,(?!\d)/).map((entry) => entry.trim());
  const mergedItems = [...items];
  for (const entry of entries) {
    if (entry && !mergedItems.some((item) => item.toLowerCase() === entry.toLowerCase())) {
      mergedItems.push(entry);
    }
  }
  return mergedItems;
}

export function diffTextLists(
  before: string[],
  after: string[],
): { additions: string[]; removals: string[] } {
  return {
    additions: after.filter((item) => !before.includes(item)),
    removals: before.filter((item) => !after.includes(item)),
  };
}
