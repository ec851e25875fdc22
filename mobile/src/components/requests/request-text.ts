import { formatDateRange } from '@/lib/dates';
import { formatCount, getCountOptions } from '@/lib/text';
import { i18n } from '@/locales/i18n';
import type { StayRequest } from '@/services/requests';

export interface RequestProps {
  request: StayRequest;
}

export function getRequestTitle(request: StayRequest): string {
  return request.city_name || i18n.t('requests:untitled');
}

export function formatRequestDates(request: StayRequest): string {
  return formatDateRange(request.check_in, request.check_out);
}

export function formatAnswerCount(request: StayRequest): string {
  return i18n.t('requests:answered', {
    ...getCountOptions(request.reach_count),
    answeredCount: formatCount(request.counts.answered_count),
  });
}
