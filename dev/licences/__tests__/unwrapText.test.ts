import { unwrapText } from '../unwrapText';

const FULL_LINE = 'Permission is hereby granted, free of charge, to any person obtaining';

test.each([
  ['joins a wrapped line', `${FULL_LINE}\n   a copy`, `${FULL_LINE} a copy`],
  ['joins a line that ends in CRLF', `${FULL_LINE}\r\na copy\r\n`, `${FULL_LINE} a copy`],
  ['keeps paragraphs apart', `${FULL_LINE}\n\n\nNext`, `${FULL_LINE}\n\nNext`],
  ['keeps the break after a heading', 'PREAMBLE\nThe goals', 'PREAMBLE\nThe goals'],
  ['keeps the break before a list item', `${FULL_LINE}\n  * Item`, `${FULL_LINE}\n* Item`],
  ['keeps the break before a copyright', `${FULL_LINE}\nCopyright A`, `${FULL_LINE}\nCopyright A`],
  ['removes a horizontal rule', 'Title\n=====\nText', 'Title\n\nText'],
])('unwrapText %s', (_, text, expected) => {
  expect(unwrapText(text)).toBe(expected);
});
