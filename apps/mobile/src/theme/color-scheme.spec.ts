import { resolveColorScheme } from './color-scheme';

describe('resolveColorScheme', () => {
  // In Los Angeles, daylight saving time starts on 2027-03-14 and ends on 2027-11-07.
  it.each([
    ['2027-03-13T18:59:00-08:00', 'light'],
    ['2027-03-13T19:00:00-08:00', 'dark'],
    ['2027-03-14T06:59:00-07:00', 'dark'],
    ['2027-03-14T07:00:00-07:00', 'light'],
    ['2027-11-07T06:59:00-08:00', 'dark'],
    ['2027-11-07T07:00:00-08:00', 'light'],
  ])('makes the automatic theme at %s %s', (time, expectedScheme) => {
    expect(resolveColorScheme('auto', 'light', Date.parse(time), 'America/Los_Angeles')).toBe(
      expectedScheme,
    );
  });

  it.each([
    ['system', 'dark'],
    ['light', 'light'],
  ])('makes the %s theme on a dark phone %s', (theme, expectedScheme) => {
    expect(resolveColorScheme(theme, 'dark', 0, 'UTC')).toBe(expectedScheme);
  });
});
