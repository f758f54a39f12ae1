import { createI18n } from '../../i18n/createI18n';
import { listStarterItems } from './starterTemplates';

describe('listStarterItems', () => {
  it.each([
    ['en', 'punch'],
    ['en', 'inspection'],
    ['es', 'punch'],
    ['es', 'inspection'],
  ])('uses each %s text of the %s template once', (language, kind) => {
    const i18n = createI18n(language);

    const labels = listStarterItems(i18n.t, kind).map(({ label }) => label);

    expect(labels).toEqual(Object.values(i18n.getResource(language, 'starterTemplates', kind)));
  });

  it('divides the inspection into six areas', () => {
    const items = listStarterItems(createI18n('en').t, 'inspection');

    expect([...new Set(items.map(({ area }) => area))]).toEqual([
      'Entry',
      'Kitchen',
      'Bathroom',
      'Living room and bedrooms',
      'HVAC and utilities',
      'Safety',
    ]);
  });

  it('requires two photos in the inspection', () => {
    const items = listStarterItems(createI18n('en').t, 'inspection');

    expect(items.filter(({ photoRequired }) => photoRequired)).toHaveLength(2);
  });
});
