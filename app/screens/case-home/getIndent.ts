/** Deeper levels are not indented further, so that their names keep some width. */
const MAX_INDENT_DEPTH = 6;

export function getIndent(depth: number, levelWidth: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * levelWidth;
}
