import englishPrompts from '../../assets/permission-prompts/en.json';
import spanishPrompts from '../../assets/permission-prompts/es.json';
import { createLocale } from './locale';
import en from './locales/en.json';
import es from './locales/es.json';

/** Replaces each text with its sorted placeholders. */
function extractStructure(node) {
  if (typeof node === 'string') return (node.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractStructure(child)]),
  );
}

describe('translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(extractStructure({ ...es, ...spanishPrompts })).toEqual(
      extractStructure({ ...en, ...englishPrompts }),
    );
  });
});

describe('createLocale', () => {
  it.each([
    ['system', 'es-MX', 'Inicio'],
    ['system', 'fr-FR', 'Home'],
    ['en', 'es-MX', 'Home'],
    ['es', 'en-US', 'Inicio'],
  ])(
    'with preference %s on a %s phone names the first tab %s',
    (preference, languageTag, expectedText) => {
      expect(createLocale(preference, languageTag).getText('tabs.home')).toBe(expectedText);
    },
  );

  it.each([
    [1, '1 de 3 encendido'],
    [2, '2 de 3 encendidos'],
  ])('pluralizes a count of %i in Spanish', (count, expectedText) => {
    expect(createLocale('es', 'es-MX').getText('lights.onCount', { count, total: 3 })).toBe(
      expectedText,
    );
  });

  it("formats a date in Spanish and in the unit's timezone", () => {
    expect(
      createLocale('es', 'en-US', 'America/Los_Angeles').formatDate('2027-01-01T04:00:00Z'),
    ).toBe('31 de dic. de 2026');
  });

  it.each([
    ['es-MX', '21.5'],
    ['es-AR', '21,5'],
  ])('formats a number on a %s phone as %s', (languageTag, expectedText) => {
    expect(createLocale('system', languageTag).formatNumber(21.5)).toBe(expectedText);
  });

  it('inserts a name literally', () => {
    expect(
      createLocale('en', 'en-US').getText('lock.confirmTitle', { name: "$& <b>Ana's</b>" }),
    ).toBe("Unlock $& <b>Ana's</b>?");
  });

  it('gives a general message for an unknown error code', () => {
    expect(createLocale('es', 'es-MX').getErrorText('new_code')).toBe(es.errors.unknown);
  });
});
