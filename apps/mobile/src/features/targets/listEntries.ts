export interface ListSection<Value> {
  key: string;
  title?: string;
  values: Value[];
}

export type ListEntry<Value> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; value: Value; isFirst: boolean; isLast: boolean };

export function flattenSections<Value>(
  sections: ListSection<Value>[],
  getKey: (value: Value) => string,
): ListEntry<Value>[] {
  return sections.flatMap(({ key, title, values }): ListEntry<Value>[] => {
    const rows = values.map((value, index): ListEntry<Value> => ({
      type: 'row',
      key: getKey(value),
      value,
      isFirst: index === 0,
      isLast: index === values.length - 1,
    }));
    return title === undefined ? rows : [{ type: 'title', key, title }, ...rows];
  });
}
