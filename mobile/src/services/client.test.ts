import { HttpResponse } from 'msw';

import { useAuthStore } from '@/stores/auth';
import { buildCurrentUser, buildErrorResponse, mockApi, signInAs } from '@/testing';

import { api, unwrap } from './client';
import { getErrorMessage } from './error-messages';

const catchUserRequestError = () => unwrap(api.GET('/me')).catch((error: unknown) => error);

it('sends the token as a bearer header', async () => {
  signInAs(buildCurrentUser());
  const requests = mockApi('get', '/me', buildCurrentUser());

  await unwrap(api.GET('/me'));

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer test-token');
});

it('rejects with the status and code of an error response', async () => {
  mockApi('get', '/me', buildErrorResponse(409, { code: 'conflict' }));

  expect(await catchUserRequestError()).toMatchObject({ status: 409, code: 'conflict' });
});

it('ends the session on a 401', async () => {
  signInAs(buildCurrentUser());
  mockApi('get', '/me', buildErrorResponse(401));

  await catchUserRequestError();

  expect(useAuthStore.getState().token).toBeNull();
});

it('keeps the session when a sign-in attempt gets a 401', async () => {
  signInAs(buildCurrentUser());
  mockApi('post', '/auth/login', buildErrorResponse(401));

  await api.POST('/auth/login', { body: { email: 'tom@example.com', password: 'wrong' } });

  expect(useAuthStore.getState().token).toBe('test-token');
});

it('keeps the session when a request of the previous account gets a late 401', async () => {
  signInAs(buildCurrentUser());
  mockApi('get', '/me', () => {
    useAuthStore.setState({ token: 'next-token' });
    return buildErrorResponse(401);
  });

  await catchUserRequestError();

  expect(useAuthStore.getState().token).toBe('next-token');
});

describe('getErrorMessage', () => {
  it.each([
    [
      'a code that the app words',
      buildErrorResponse(404, { code: 'not_found', detail: 'Not found.' }),
      'This is no longer available.',
    ],
    [
      'a code that the app does not know',
      buildErrorResponse(429, { code: 'new_limit', detail: 'At most 3 a day.' }),
      'At most 3 a day.',
    ],
    [
      'a proxy’s HTML page',
      HttpResponse.html('<h1>Bad gateway</h1>', { status: 502 }),
      'Something went wrong on our side. Try again in a moment.',
    ],
    [
      'a failed connection',
      HttpResponse.error(),
      'We couldn’t reach Staycall. Check your connection and try again.',
    ],
  ])('describes %s', async (_name, response, expectedMessage) => {
    mockApi('get', '/me', response);

    expect(getErrorMessage(await catchUserRequestError())).toBe(expectedMessage);
  });
});
