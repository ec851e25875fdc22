import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Stack } from 'expo-router';

import type { PushAdapter } from '@/adapters/push/types';
import { Button, ToastOutlet } from '@/components/ui';
import { endSession } from '@/services/session';
import { useAuthStore } from '@/stores/auth';
import { useRoleStore } from '@/stores/role';
import { createAdapters, mockApi, renderRoutes } from '@/testing';
import { buildBadges } from '@/testing/notifications';

import { PushNotifications } from './PushNotifications';
import { usePushPermissionPrompt, usePushPromptStore } from './use-push-permission-prompt';

const REGISTRATION = { token: 'ExponentPushToken[phone]', platform: 'ios' } as const;
const IDS = { request_id: 'request-1', response_id: 'response-1' };
const MESSAGE_PUSH = {
  title: 'Maya',
  body: 'Is there a lift?',
  data: { kind: 'message_received', role: 'host', ...IDS },
};

function Layout() {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {isSignedIn && <PushNotifications />}
      <ToastOutlet />
    </>
  );
}

function SendScreen() {
  return <Button label="Send" onPress={usePushPermissionPrompt()} />;
}

async function renderApp(overrides: Partial<PushAdapter> = {}, url = '/') {
  const push = jest.mocked({
    ...createAdapters().push,
    getRegistration: async () => REGISTRATION,
    ...overrides,
  });
  const unread = { unread_notification_count: 2, unread_thread_counts: { traveller: 1, host: 3 } };
  mockApi('get', '/badges', buildBadges(unread));
  const registrations = mockApi('post', '/devices');
  const routes = { _layout: Layout, index: SendScreen, '[...unmatched]': () => null };
  const { getPathname } = renderRoutes(routes, { url, adapters: { push } });
  await waitFor(() => expect(push.setBadgeCount).toHaveBeenCalled());
  return {
    push,
    registrations,
    getPathname,
    tapPush: (data: unknown) => act(async () => push.subscribeToTaps.mock.lastCall?.[0](data)),
    receivePush: () =>
      act(async () => push.subscribeToForegroundMessages.mock.lastCall?.[0](MESSAGE_PUSH)),
  };
}

describe('permission', () => {
  it('an allowed phone is registered at launch', async () => {
    const { registrations } = await renderApp({ getPermission: async () => 'granted' });

    await waitFor(() => expect(registrations.map((call) => call.body)).toEqual([REGISTRATION]));
  });

  it('the system is asked only after the explanation is accepted', async () => {
    const { push, registrations } = await renderApp();
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));
    const allowButton = await screen.findByRole('button', { name: 'Turn on notifications' });
    expect(push.requestPermission).not.toHaveBeenCalled();

    await userEvent.press(allowButton);

    await waitFor(() => expect(registrations).toHaveLength(1));
  });

  it('a role is prompted once', async () => {
    usePushPromptStore.setState({ promptedRoles: ['traveller'] });
    await renderApp();

    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.queryByText('Know when a place answers')).toBeNull();
  });

  it('a denied permission is not prompted for', async () => {
    await renderApp({ getPermission: async () => 'denied' });

    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.queryByText('Know when a place answers')).toBeNull();
  });
});

describe('taps', () => {
  it.each([
    [{ kind: 'request_received', role: 'host' }, '/respond/request-1'],
    [{ kind: 'offer_accepted', role: 'traveller' }, '/requests/request-1'],
    [{ kind: 'message_received', role: 'host' }, '/threads/response-1'],
    [{ kind: 'booking_confirmed', role: 'host', booking_id: 'b1' }, '/bookings/b1'],
    [{ kind: 'review_published', role: 'traveller', booking_id: 'b1' }, '/reviews'],
  ])('%j opens %s in its role', async (data, pathname) => {
    const { tapPush, getPathname } = await renderApp();

    await tapPush({ ...IDS, ...data });

    expect([getPathname(), useRoleStore.getState().role]).toEqual([pathname, data.role]);
  });

  it('the tap that launched the app opens its screen once', async () => {
    const subscribeToTaps = jest.fn((listener: (data: unknown) => void) => {
      listener(MESSAGE_PUSH.data);
      return () => {};
    });

    const { getPathname } = await renderApp({ subscribeToTaps });

    expect([getPathname(), useRoleStore.getState().role]).toEqual(['/threads/response-1', 'host']);
    expect(subscribeToTaps).toHaveBeenCalledTimes(1);
  });

  it('malformed data opens nothing', async () => {
    const { tapPush, getPathname } = await renderApp();

    await tapPush({ role: 'admin' });

    expect(getPathname()).toBe('/');
  });
});

describe('while the app is open', () => {
  it('a push is a toast that opens its screen', async () => {
    const { receivePush, getPathname } = await renderApp();
    await receivePush();

    await userEvent.press(await screen.findByText('Is there a lift?'));

    expect(getPathname()).toBe('/threads/response-1');
  });

  it('a push about the open screen shows nothing', async () => {
    const { receivePush } = await renderApp({}, '/threads/response-1');

    await receivePush();

    expect(screen.queryByText('Is there a lift?')).toBeNull();
  });
});

it('the app icon counts unread notifications and threads of both roles', async () => {
  const { push } = await renderApp();

  expect(push.setBadgeCount).toHaveBeenLastCalledWith(6);
});

it('sign-out clears the delivered pushes', async () => {
  const { push } = await renderApp();

  await act(endSession);

  expect(push.clearDelivered).toHaveBeenCalledTimes(1);
});
