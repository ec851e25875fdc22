import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button, ConfirmationSheet } from '@/components/ui';
import { pressButton, renderScreen } from '@/testing';

import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

function DirtyEditor() {
  const { sheetProps, allowLeave } = useUnsavedChangesGuard(true);

  function saveAndLeave() {
    allowLeave();
    router.back();
  }

  return (
    <>
      <Button label="Back" onPress={router.back} />
      <Button label="Save" onPress={saveAndLeave} />
      <ConfirmationSheet {...sheetProps} />
    </>
  );
}

function openEditor() {
  const view = renderScreen(<DirtyEditor />, { route: 'places/new', url: '/places' });
  act(() => router.push('/places/new'));
  return view;
}

it('stays on the screen when the user keeps editing', async () => {
  const { getPathname } = openEditor();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getPathname()).toBe('/places/new');
});

it('leaves when the user discards the changes', async () => {
  const { getPathname } = openEditor();

  await pressButton('Back');
  await pressButton('Discard');

  expect(getPathname()).toBe('/places');
});

it('leaves without a question after allowLeave', async () => {
  const { getPathname } = openEditor();

  await pressButton('Save');

  expect(getPathname()).toBe('/places');
});
