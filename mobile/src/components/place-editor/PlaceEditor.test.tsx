import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { cachePlace, type OwnPlace } from '@/services/places';
import { buildErrorResponse, mockApi, pressButton, renderScreen, setOnline } from '@/testing';
import { buildOwnPlace, buildPhoto } from '@/testing/places';

import { EditPlaceScreen } from './EditPlaceScreen';
import { PlaceEditor } from './PlaceEditor';

const PIN = { lat: 38.72, lng: -9.14 };

async function fillRequiredFields() {
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Casa das Janelas ');
  fireEvent.changeText(screen.getByLabelText('Address'), 'Rua das Janelas 3');
  await pressButton(/^Drop a pin on the map/);
  fireEvent(await screen.findByTestId('map'), 'pinChange', PIN);
  await pressButton('Use this spot');
}

async function renderEditor(fields: Partial<OwnPlace> = {}) {
  const place = buildOwnPlace(fields);
  mockApi('get', '/places/:id', place);
  const updateCalls = mockApi('patch', '/places/:id', place);
  const result = renderScreen(<EditPlaceScreen />, {
    route: 'places/[id]',
    url: '/places/place-1',
  });
  await screen.findByLabelText('Name');
  return { updateCalls, ...result };
}

describe('a new place', () => {
  it('names each missing required field', async () => {
    renderScreen(<PlaceEditor />);

    await pressButton('Add place');

    expect(await screen.findByText('Give your place a name.')).toBeOnTheScreen();
    expect(screen.getByText('Drop a pin where your place is.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address that your guest will need.')).toBeOnTheScreen();
  });

  it('is created with its pin, and then My places opens', async () => {
    const createCalls = mockApi('post', '/places', buildOwnPlace());
    const { getPathname } = renderScreen(<PlaceEditor />);
    await fillRequiredFields();

    await pressButton('Add place');

    await waitFor(() => expect(getPathname()).toBe('/places'));
    expect(createCalls[0]?.body).toMatchObject({ name: 'Casa das Janelas', max_guests: 2, ...PIN });
  });

  it('keeps its values when the server refuses it', async () => {
    mockApi('post', '/places', buildErrorResponse(429, { code: 'place_limit' }));
    renderScreen(<PlaceEditor />);
    await fillRequiredFields();

    await pressButton('Add place');

    expect(await screen.findByText('An account can have up to 1,000 places.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Rua das Janelas 3');
  });

  describe('whose first save failed', () => {
    async function retryWithNewName() {
      const failedCalls = mockApi('post', '/places', buildErrorResponse(503));
      const updateCalls = mockApi('patch', '/places/:id', buildOwnPlace());
      const { getPathname } = renderScreen(<PlaceEditor />);
      await fillRequiredFields();
      await pressButton('Add place');
      await waitFor(() => expect(failedCalls).toHaveLength(1));
      await waitFor(() => expect(screen.getByRole('button', { name: 'Add place' })).toBeEnabled());

      const retryCalls = mockApi('post', '/places', buildOwnPlace());
      fireEvent.changeText(screen.getByLabelText('Name'), 'Casa Nova');
      await pressButton('Add place');
      await waitFor(() => expect(getPathname()).toBe('/places'));
      return { createCalls: [...failedCalls, ...retryCalls], updateCalls };
    }

    it('is sent again with the same idempotency key', async () => {
      const { createCalls } = await retryWithNewName();

      const [firstKey, secondKey] = createCalls.map((call) => call.headers.get('Idempotency-Key'));
      expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
    });

    it('gets the edits made since that save', async () => {
      const { updateCalls } = await retryWithNewName();

      expect(updateCalls[0]?.body).toMatchObject({ name: 'Casa Nova' });
    });
  });
});

describe('a stored place', () => {
  it('sends only the edited fields', async () => {
    const { updateCalls } = await renderEditor();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Wi-Fi' }));
    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(updateCalls[0]?.body).toEqual({ amenities: ['wifi'] });
  });

  it('asks before a save that can withdraw offers', async () => {
    const { updateCalls } = await renderEditor();

    await pressButton('Decrease Guests');
    await pressButton('Save changes');

    expect(await screen.findByText(/^Open offers that no longer fit/)).toBeOnTheScreen();
    expect(updateCalls).toEqual([]);
  });

  it('shows a newer version while nothing is edited', async () => {
    await renderEditor();

    act(() => cachePlace(buildOwnPlace({ name: 'Renamed elsewhere' })));

    expect(await screen.findByDisplayValue('Renamed elsewhere')).toBeOnTheScreen();
  });

  it('keeps an edit when a newer version arrives', async () => {
    await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'My edit');

    act(() => cachePlace(buildOwnPlace({ name: 'Renamed elsewhere' })));

    await screen.findByText('Renamed elsewhere');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My edit');
  });

  it('cannot be saved offline', async () => {
    await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'My edit');

    setOnline(false);

    expect(await screen.findByText('You can save once you’re back online.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('can be neither moved nor deleted during a confirmed booking', async () => {
    await renderEditor({ has_confirmed_booking: true });

    expect(screen.queryByRole('button', { name: /^Move the pin/ })).toBeNull();
    expect(screen.getByRole('button', { name: /^Delete place/ })).toBeDisabled();
  });
});

describe('photos', () => {
  it('the picker is limited to the free slots', async () => {
    const { adapters } = await renderEditor({ photos: [buildPhoto('a'), buildPhoto('b')] });

    await pressButton('Add photos');

    expect(adapters.photoPicker.pickPhotos).toHaveBeenCalledWith(10);
  });

  it('a new order keeps a photo that another device added', async () => {
    await renderEditor({ photos: [buildPhoto('a'), buildPhoto('b')] });
    mockApi('patch', '/places/:id', buildOwnPlace({ photos: ['a', 'b', 'c'].map(buildPhoto) }));
    const orderCalls = mockApi('put', '/places/:id/photos/order', buildOwnPlace());

    await pressButton('Photo 2');
    await pressButton('Make it the cover');
    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(orderCalls[0]?.body).toEqual({ photo_ids: ['b', 'a', 'c'] });
  });
});
