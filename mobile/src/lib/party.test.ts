import { formatParty, formatPartyShort } from './party';

describe('formatParty', () => {
  it.each([
    [{ adults: 1, children: 0 }, '1 adult'],
    [{ adults: 2, children: 1 }, '2 adults, 1 child'],
    [{ adults: 2, children: 3 }, '2 adults, 3 children'],
  ])('formats %j as %s', (party, expected) => {
    expect(formatParty(party)).toBe(expected);
  });
});

describe('formatPartyShort', () => {
  it.each([
    [{ adults: 2, children: 0 }, '2 adults'],
    [{ adults: 2, children: 2 }, '4 guests'],
  ])('formats %j as %s', (party, expected) => {
    expect(formatPartyShort(party)).toBe(expected);
  });
});
