import { getGuestWindow } from './guest-window';

describe('getGuestWindow', () => {
  it("starts tomorrow at 08:00 in the unit's timezone, across a daylight saving change", () => {
    const now = Date.parse('2027-03-13T23:30:00-08:00');

    const window = getGuestWindow(
      { start: 'tomorrow', duration: 'fourHours' },
      now,
      'America/Los_Angeles',
    );

    expect(window).toEqual({
      startMs: Date.parse('2027-03-14T08:00:00-07:00'),
      endMs: Date.parse('2027-03-14T12:00:00-07:00'),
    });
  });
});
