import { getCameraRadiusKm, stepRadiusKm, toRadiusKm, toSliderPosition } from './radius-scale';

describe('the slider scale', () => {
  it.each([
    [-0.2, 1],
    [0.25, 4],
    [0.5, 13],
    [1.2, 50],
  ])('maps position %d to %d km', (position, expected) => {
    expect(toRadiusKm(position)).toBe(expected);
  });

  it('has a position for every whole kilometre', () => {
    const radiiKm = Array.from({ length: 50 }, (_, index) => index + 1);

    expect(radiiKm.map(toSliderPosition).map(toRadiusKm)).toEqual(radiiKm);
  });
});

describe('stepRadiusKm', () => {
  it.each([
    [9, 1, 10],
    [10, 1, 15],
    [13, 1, 15],
    [50, 1, 50],
    [13, -1, 10],
    [10, -1, 9],
    [1, -1, 1],
  ] as const)('steps %d km in direction %d to %d km', (radiusKm, direction, expected) => {
    expect(stepRadiusKm(radiusKm, direction)).toBe(expected);
  });
});

describe('getCameraRadiusKm', () => {
  it.each([
    [5, 5],
    [6, 10],
    [36, 50],
  ])('frames a %d km circle in %d km', (radiusKm, expected) => {
    expect(getCameraRadiusKm(radiusKm)).toBe(expected);
  });
});
