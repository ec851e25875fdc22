import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, pressButton, renderScreen } from '@/testing';

import { SafetySheet } from './SafetySheet';

const HOST = { id: 'host-1', display_name: 'Inês' };
const DETAILS_LABEL = 'Anything we should know? (optional)';

function renderSheet(user?: typeof HOST) {
  const onClose = jest.fn();
  renderScreen(
    <SafetySheet
      visible
      subject={{ type: 'review', id: 'review-1' }}
      user={user}
      onClose={onClose}
    />,
  );
  return { onClose };
}

async function chooseMenuRow(name: RegExp) {
  await pressButton(name);
  await waitFor(() => expect(screen.queryByText('Report or block')).not.toBeOnTheScreen());
}

async function sendReport() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Scam or spam' }));
  await userEvent.paste(screen.getByLabelText(DETAILS_LABEL), 'An advert');
  await pressButton('Send report');
}

it('reports the subject', async () => {
  const calls = mockApi('post', '/reports', { id: 'report-1' });
  const { onClose } = renderSheet();

  await sendReport();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(calls[0]?.body).toEqual({
    target_type: 'review',
    target_id: 'review-1',
    reason: 'scam',
    details: 'An advert',
  });
});

it('reports the person behind the subject', async () => {
  const calls = mockApi('post', '/reports', { id: 'report-1' });
  const { onClose } = renderSheet(HOST);

  await chooseMenuRow(/Report Inês/);
  await sendReport();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(calls[0]?.body).toMatchObject({ target_type: 'user', target_id: 'host-1' });
});

it('asks for a reason', async () => {
  renderSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('keeps the details when sending fails', async () => {
  mockApi('post', '/reports', buildErrorResponse(500));
  renderSheet();

  await sendReport();

  await screen.findAllByText(/Something went wrong/);
  expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('An advert');
});

it('blocks the person after a confirmation', async () => {
  const calls = mockApi('put', '/blocked-users/:id');
  const { onClose } = renderSheet(HOST);

  await chooseMenuRow(/Block Inês/);
  await pressButton('Block');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(calls[0]?.params).toEqual({ id: 'host-1' });
});
