import type { Choice } from './Chips';

export function choicesOf(records: { id: string; name: string }[]): Choice<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
