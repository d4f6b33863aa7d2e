import { insertToken } from './insertToken';

it.each([
  ['inserts at the cursor', 'Dear ,', 5, 5, { text: 'Dear {{Name}},', cursorIndex: 13 }],
  ['replaces a selection', 'Dear Ann,', 5, 8, { text: 'Dear {{Name}},', cursorIndex: 13 }],
  ['replaces the token around the cursor', 'Dear {{Nme}},', 8, 8, { text: 'Dear {{Name}},', cursorIndex: 13 }],
  ['keeps a token that ends at the cursor', '{{Title}}', 9, 9, { text: '{{Title}}{{Name}}', cursorIndex: 17 }],
])('%s', (_, text, start, end, expected) => {
  expect(insertToken(text, { start, end }, 'Name')).toEqual(expected);
});
