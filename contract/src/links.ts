/** The adults who joined and left a child's guardians or a squad's coaches. */
export interface LinkChanges {
  added: string[];
  removed: string[];
}

export function linkChanges(before: string[], after: string[]): LinkChanges {
  return { added: after.filter((id) => !before.includes(id)), removed: before.filter((id) => !after.includes(id)) };
}
