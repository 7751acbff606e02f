const HORIZONTAL_RULE = /^[-=]{3,}$/;
/** A copyright statement or a list item. */
const LINE_START = /^(Copyright\b|[*-] |\d+[.)] |\([a-z]\) )/;
/** Licence files wrap at 70 to 100 columns, so a line this short ends where its author meant it to. */
const MIN_WRAPPED_LINE_LENGTH = 45;

function unwrapParagraph(lines: string[]): string {
  return lines.reduce((paragraph, line, index) => {
    const isContinuation =
      lines[index - 1].length >= MIN_WRAPPED_LINE_LENGTH && !LINE_START.test(line);
    return `${paragraph}${isContinuation ? ' ' : '\n'}${line}`;
  });
}

/** Removes hard wrapping, indentation and rules, so that `text` fits any width. Keeps every word. */
export function unwrapText(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim().replace(HORIZONTAL_RULE, '').replace(/\s+/g, ' '))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => unwrapParagraph(paragraph.split('\n')))
    .join('\n\n');
}
