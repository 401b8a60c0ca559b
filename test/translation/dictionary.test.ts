import { flattenObject } from 'es-toolkit/object';
import { i18n } from '../../translation';
import { en } from '../../translation/resources/en';

const entriesWithName = Object.entries(flattenObject(en)).filter(([, text]) =>
  text.includes('{{name}}'),
);

test.each(entriesWithName)('%s shows a name as typed', (key, text) => {
  for (const name of [
    "O'Brien's 100% {{count}} <b>🌾",
    '{{name}}',
    '$t(appName)',
    "$& $1 $$ $'",
  ]) {
    expect(i18n.t(key, { name })).toBe(text.split('{{name}}').join(name));
  }
});
