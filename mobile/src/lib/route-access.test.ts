import { getLinkPath, getRequiredRole, isSignedInPath } from './route-access';

it.each([
  ['staycall://bookings/b1?from=mail', '/bookings/b1?from=mail'],
  ['staycall:///bookings/b1', '/bookings/b1'],
  ['https://staycall.example/bookings/b1', '/bookings/b1'],
  ['exp://192.168.1.20:8081/--/bookings/b1', '/bookings/b1'],
  ['exp://192.168.1.20:8081', '/'],
])('reads the path of %s as %s', (url, expectedPath) => {
  expect(getLinkPath(url)).toBe(expectedPath);
});

it.each([
  ['/inbox', 'host'],
  ['/requests/r1', 'traveller'],
  ['/bookings/b1', null],
])('gives %s the required role %s', (path, expectedRole) => {
  expect(getRequiredRole(path)).toBe(expectedRole);
});

it('does not defer a sign-in link until after sign-in', () => {
  expect(isSignedInPath('/magic-link?token=abc')).toBe(false);
});
