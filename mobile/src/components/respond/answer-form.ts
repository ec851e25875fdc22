import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatMoneyInput, parseMoney, type ParsedMoney } from '@/lib/money';
import { i18n } from '@/locales/i18n';
import type { AnswerAction, HostResponse, PendingResponse } from '@/services/inbox';
import type { RequestSummary } from '@/services/requests';

export const ANSWER_ACTIONS = ['accept', 'counter', 'pass'] as const;

/** A valid answer that the host has not sent yet. */
export interface DraftAnswer {
  response: PendingResponse;
  action: AnswerAction;
  /** The counter, or else the budget. */
  nightlyMinor: number;
}

// Both records are keyed by response id. A response without an action stays pending.
const fieldsSchema = z.object({
  actions: z.record(z.string(), z.enum(ANSWER_ACTIONS).nullish()),
  prices: z.record(z.string(), z.string().optional()),
});

export type AnswerFormValues = z.infer<typeof fieldsSchema>;
export type AnswerForm = UseFormReturn<AnswerFormValues, unknown, DraftAnswer[]>;

export const EMPTY_ANSWER_FORM: AnswerFormValues = { actions: {}, prices: {} };

const t = i18n.getFixedT(null, 'inbox');

/** Parses a counter, which must be positive and differ from the budget. */
function parseCounter(text: string, request: RequestSummary): ParsedMoney {
  const counter = parseMoney(text, request);
  if (!counter.ok) return counter;
  if (counter.amountMinor === 0) return { ok: false, message: t('respond.counterTooLow') };
  if (counter.amountMinor === request.budget_minor) {
    return { ok: false, message: t('serverErrors.counter_equals_budget') };
  }
  return counter;
}

/** Returns the place's last counter as field text, unless it is not a valid counter here. */
export function getRememberedPrice(
  response: HostResponse | PendingResponse,
  request: RequestSummary,
): string {
  const amountMinor = response.last_counter_minor;
  if (amountMinor === null || amountMinor === request.budget_minor) return '';
  return formatMoneyInput(amountMinor, request);
}

/** The schema's output has an answer for each of `pendingResponses` that has an action. */
export function createAnswerSchema(request: RequestSummary, pendingResponses: PendingResponse[]) {
  return fieldsSchema.transform(({ actions, prices }, context) =>
    pendingResponses.flatMap((response): DraftAnswer[] => {
      const action = actions[response.id];
      if (!action) return [];
      if (action !== 'counter') return [{ response, action, nightlyMinor: request.budget_minor }];

      const counter = parseCounter(prices[response.id] ?? '', request);
      if (counter.ok) return [{ response, action, nightlyMinor: counter.amountMinor }];
      context.addIssue({ code: 'custom', path: ['prices', response.id], message: counter.message });
      return [];
    }),
  );
}

/** Groups the answers that have the same action and price, offers first and cheapest first. */
export function groupAnswers(answers: DraftAnswer[]) {
  const groups = new Map<string, Omit<DraftAnswer, 'response'> & { placeNames: string[] }>();
  for (const { response, action, nightlyMinor } of answers) {
    const key = `${action}:${nightlyMinor}`;
    const group = groups.get(key) ?? { action, nightlyMinor, placeNames: [] };
    group.placeNames.push(response.place_name);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) =>
      Number(first.action === 'pass') - Number(second.action === 'pass') ||
      first.nightlyMinor - second.nightlyMinor,
  );
}
