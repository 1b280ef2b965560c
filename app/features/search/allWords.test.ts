import { buildAllWordsQuery } from './allWords';

test.each([
  ['email', ['e', 'mail', 'mailed'], ['e-mail', 'e-mailed', 'email']],
  ['e-mail', ['emails'], ['e-mail', 'email', 'emails']],
  ['coworker', ['co', 'worker'], ['co-worker', 'coworker']],
  ['company', ['companies'], ['companies', 'company']],
  ['focus', ['focused', 'focusing'], ['focus', 'focused', 'focusing']],
  ['focused', ['focus', 'focuses'], ['focus', 'focused', 'focuses']],
  ['add', ['added', 'address'], ['add', 'added']],
  ['adding', ['add', 'added'], ['add', 'added', 'adding']],
  ['exceed', ['exceeded'], ['exceed', 'exceeded']],
  ['proceeded', ['proceed'], ['proceed', 'proceeded']],
  ['reference', ['referenced'], ['reference', 'referenced']],
  ['experienced', ['experience'], ['experience', 'experienced']],
  ['car', ['care', 'cared', 'cars'], ['car', 'cars']],
  ['noted', ['not', 'note'], ['note', 'noted']],
])('%s in a case with the tokens %j has the forms %j', async (word, tokens, expectedForms) => {
  const { clauses } = await buildAllWordsQuery(
    { query: `${word} x`, isWholeWord: false, role: null },
    async (prefix) => tokens.filter((token) => token.startsWith(prefix)),
  );
  expect(clauses[0].sides[0].flat()).toEqual(expectedForms);
});
