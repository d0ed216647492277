import { toDialUrl } from './dial-url';

describe('toDialUrl', () => {
  it.each([
    ['+1 (503) 555-0142', 'tel:+15035550142'],
    ['503.555.0142 ext. 12', 'tel:5035550142,12'],
    ['503-555-0142 x12', 'tel:5035550142,12'],
  ])('converts %s to %s', (phoneNumber, expectedUrl) => {
    expect(toDialUrl(phoneNumber)).toBe(expectedUrl);
  });
});
