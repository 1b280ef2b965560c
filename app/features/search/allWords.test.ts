import { buildAllWordsQuery } from './allWords';

test.each([
  ['email', ['e', 'mail', 'mailed'], ['e-mail', 'e-mailed', 'email']],
  ['e-mail', ['emails'], ['e-mail', 'email', 'emails']],
  ['coworker', ['co', 'worker'], ['co-worker', 'coworker']],
  ['company', ['companies'], ['companies', 'company']],
])('%s in a case with the tokens %j has the forms %j', async (word, tokens, expectedForms) => {
  const { clauses } = await buildAllWordsQuery(
    { query: `${word} x`, isWholeWord: false, role: null },
    async (prefix) => tokens.filter((token) => token.startsWith(prefix)),
  );
  expect(clauses[0].sides[0].flat()).toEqual(expectedForms);
});
