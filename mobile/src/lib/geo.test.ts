import { normalizeCoordinate } from './geo';

describe('normalizeCoordinate', () => {
  it.each([
    [180.02, -179.98],
    [-180.02, 179.98],
    [350.5, -9.5],
    [-9.1394, -9.1394],
  ])('wraps longitude %d to %d', (lng, expected) => {
    expect(normalizeCoordinate({ lat: -16.8, lng })).toEqual({ lat: -16.8, lng: expected });
  });

  it('keeps the latitude between the poles', () => {
    expect(normalizeCoordinate({ lat: 90.4, lng: 1 }).lat).toBe(90);
  });
});
