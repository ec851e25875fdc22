afterEach(() => jest.restoreAllMocks());

it('selects plural forms on an engine without Intl.PluralRules, as Hermes is', () => {
  jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat } as typeof Intl);

  jest.isolateModules(() => {
    const { i18n } = jest.requireActual<typeof import('./i18n')>('./i18n');

    expect([1, 2].map((count) => i18n.t('nights', { count }))).toEqual(['1 night', '2 nights']);
  });
});
