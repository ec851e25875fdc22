import { capture, expect, failApi, holdApi, setOffline, test } from '../support';

test('unknown link', async ({ openApp }) => {
  const page = await openApp(null, '/nowhere');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await capture(page, 'not-found');
});

test('account loading', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/', {
    beforeLoad: (page) => holdApi(page, '/me'),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'account-loading');
});

test('account error', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/', {
    beforeLoad: (page) => failApi(page, '/me'),
  });
  await expect(page.getByText('We couldn’t load your account')).toBeVisible();
  await capture(page, 'account-error');
});

test('account offline', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/', {
    beforeLoad: (page) => setOffline(page, true),
  });
  await expect(page.getByText(/^Connect once/)).toBeVisible();
  await capture(page, 'account-offline');
});
