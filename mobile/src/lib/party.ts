import { i18n } from '@/locales/i18n';

interface Party {
  adults: number;
  children: number;
}

/** Returns "2 adults" or "2 adults, 1 child". */
export function formatParty({ adults, children }: Party): string {
  const adultsText = i18n.t('common:adults', { count: adults });
  return children === 0
    ? adultsText
    : `${adultsText}, ${i18n.t('common:children', { count: children })}`;
}

/** Returns "2 adults", or "3 guests" when the party has children. */
export function formatPartyShort(party: Party): string {
  return party.children === 0
    ? formatParty(party)
    : i18n.t('common:guests', { count: party.adults + party.children });
}
