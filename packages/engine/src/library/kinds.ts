import { bookKind } from '../book/book';
import { findTool } from '../tools/registry';
import type { Kind } from '../tools/tool';

export const findKind = (id: unknown): Kind | undefined => (id === bookKind.id ? bookKind : findTool(id));

export function kindOf(project: { tool: string }): Kind {
  const kind = findKind(project.tool);
  if (!kind) throw new Error(`There is no tool “${project.tool}”.`);
  return kind;
}
