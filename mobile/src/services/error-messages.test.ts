import { useToastStore } from '@/stores/toast';

import { ApiError } from './api-error';
import { showFormError } from './error-messages';

function createForm() {
  const getValues = jest.fn().mockReturnValue({ note: '', budget: '', amenities: [] });
  return { getValues, setError: jest.fn() };
}

function buildFieldError(attr: string) {
  return new ApiError(400, { errors: [{ code: 'invalid', detail: 'Not valid.', attr }] });
}

it.each([
  ['note', 'note'],
  ['budget_minor', 'budget'],
  ['amenities.2', 'amenities'],
])('shows an error on the attribute %s beside the field %s', (attribute, expectedField) => {
  const form = createForm();

  showFormError(buildFieldError(attribute), form, { budget_minor: 'budget' });

  expect(form.setError).toHaveBeenCalledWith(
    expectedField,
    { type: 'invalid', message: 'Not valid.' },
    { shouldFocus: true },
  );
});

it('shows an error on an attribute without a field as a toast', () => {
  showFormError(buildFieldError('lat'), createForm());

  expect(useToastStore.getState().activeToast?.message).toBe('Not valid.');
});
