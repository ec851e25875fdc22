import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '@/components/ui';
import { formatNights, formatWeekdayRange } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatParty } from '@/lib/party';
import { formatDistance, joinDetails } from '@/lib/text';

import type { RequestProps } from './request-text';

/** Everything that the traveller asked for. */
export function RequestTerms({ request }: RequestProps) {
  const { t } = useTranslation(['requests', 'common']);
  const terms = [
    {
      icon: CalendarDays,
      text: joinDetails(
        formatWeekdayRange(request.check_in, request.check_out),
        formatNights(request.night_count),
      ),
    },
    { icon: Users, text: formatParty(request) },
    {
      icon: Banknote,
      text: joinDetails(
        t('common:perNight', { amount: formatMoney(request.budget_minor, request) }),
        t('common:total', { amount: formatMoney(request.total_minor, request) }),
      ),
    },
    { icon: MapPin, text: t('summary.area', { distance: formatDistance(request.radius_km) }) },
    { icon: MessageSquareText, text: request.note },
  ];
  return (
    <View className="gap-3">
      {terms.map(
        ({ icon, text }, index) =>
          text !== '' && (
            <IconText key={index} variant="body" color="foreground" icon={icon} text={text} />
          ),
      )}
    </View>
  );
}
