import type { Position } from 'geojson';

/** Joins lines that share an end, so that dashes and labels run on across junctions. */
export function joinLines(lines: Position[][]): Position[][] {
  const remainingLines = new Set(lines);
  const linesByEnd = new Map<string, Position[][]>();
  for (const line of lines) {
    for (const end of [line[0], line[line.length - 1]]) {
      linesByEnd.set(String(end), [...(linesByEnd.get(String(end)) ?? []), line]);
    }
  }

  function extendLine(line: Position[]): Position[] {
    const endKey = String(line[line.length - 1]);
    const nextLine = linesByEnd.get(endKey)?.find((candidate) => remainingLines.has(candidate));
    if (!nextLine) return line;
    remainingLines.delete(nextLine);
    const orientedLine = String(nextLine[0]) === endKey ? nextLine : [...nextLine].reverse();
    return extendLine([...line, ...orientedLine.slice(1)]);
  }

  const joinedLines: Position[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    joinedLines.push(extendLine([...extendLine(line)].reverse()));
  }
  return joinedLines;
}
