import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { toast } from '@/lib/toast';
import { i18n } from '@/locales/i18n';
import { englishResources } from '@/locales/resources';

import { ApiError, type ApiErrorItem, NetworkError } from './api-error';

const NAMESPACES = Object.keys(englishResources) as (keyof typeof englishResources)[];

/** Each feature words its error codes under `serverErrors` in its own namespace. */
function getItemMessage({ code, detail }: ApiErrorItem): string {
  return i18n.t(`serverErrors.${code}`, { ns: NAMESPACES, defaultValue: detail });
}

/** Returns the text to show the user for anything that an API call throws. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18n.t(error.isTimeout ? 'errors.timeout' : 'errors.network', { ns: 'app' });
  }
  const item = error instanceof ApiError && error.status < 500 ? error.errors[0] : undefined;
  return item ? getItemMessage(item) : i18n.t('errors.unexpected', { ns: 'app' });
}

export function toastError(error: unknown): void {
  toast.error(getErrorMessage(error));
}

/**
 * Shows each of the server's field errors beside its form field, and any other error as a toast.
 *
 * @param fieldNames The form field for each API attribute whose name differs from it.
 */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  if (!(error instanceof ApiError) || error.status >= 500 || error.errors.length === 0) {
    toastError(error);
    return;
  }

  function findField({ attr }: ApiErrorItem): Path<Values> | undefined {
    // An error on a list item or nested value has an attribute such as "amenities.2".
    const attribute = attr?.split('.')[0];
    if (!attribute) return undefined;
    const isFormField = attribute in form.getValues();
    return fieldNames[attribute] ?? (isFormField ? (attribute as Path<Values>) : undefined);
  }

  const failedFields = new Set<Path<Values>>();
  for (const item of error.errors) {
    const field = findField(item);
    if (!field || failedFields.has(field)) continue;
    const shouldFocus = failedFields.size === 0;
    form.setError(field, { type: item.code, message: getItemMessage(item) }, { shouldFocus });
    failedFields.add(field);
  }

  const itemWithoutField = error.errors.find((item) => !findField(item));
  if (itemWithoutField) toast.error(getItemMessage(itemWithoutField));
}
