import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPickerAdapter } from './device-photo-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ name: uri.split('/').at(-1) })),
}));

function mockSelection(...uris: string[]) {
  const assets = uris.map((uri) => ({ uri, width: 4000, height: 3000 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

it('returns no more photos than asked for, since some Android pickers ignore the limit', async () => {
  mockSelection('file:///cache/first.jpg', 'file:///cache/second.jpg');

  const photos = await devicePhotoPickerAdapter.pickPhotos(1);

  expect(photos).toMatchObject([{ uri: 'file:///cache/first.jpg', fileName: 'first.jpg' }]);
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPickerAdapter.pickPhotos(12)).toEqual([]);
});
