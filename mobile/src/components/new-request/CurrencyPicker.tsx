import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import type { Currency } from '@/lib/money';
import { useCurrencies } from '@/services/currencies';
import { toastError } from '@/services/error-messages';
import { useCurrentUser } from '@/services/me';

interface CurrencyPickerProps {
  value: Currency;
  pinCurrency: string;
  onChange: (currency: Currency) => void;
}

export function CurrencyPicker({ value, pinCurrency, onChange }: CurrencyPickerProps) {
  const { t } = useTranslation('requestForm');
  const { data: user } = useCurrentUser();
  const { data: currencies = [], isError, refetch } = useCurrencies();
  const [isOpen, setIsOpen] = useState(false);
  const likelyCodes = [value.currency, pinCurrency, user?.currency];
  const options = [
    ...currencies.filter(({ code }) => likelyCodes.includes(code)),
    ...currencies.filter(({ code }) => !likelyCodes.includes(code)),
  ].map(({ code, name }) => ({ value: code, label: name, description: code }));

  async function openSheet() {
    const error = isError ? (await refetch()).error : null;
    if (error) toastError(error);
    else setIsOpen(true);
  }

  function selectCurrency(code: string) {
    const currency = currencies.find((candidate) => candidate.code === code);
    if (currency) onChange({ currency: code, currency_exponent: currency.exponent });
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('budget.changeCurrency', { currency: value.currency })}
        className="min-h-11 justify-center"
        onPress={openSheet}
      >
        <View className="flex-row items-center gap-1 rounded-full bg-inset py-1.5 pl-3 pr-2">
          <Text variant="badge">{value.currency}</Text>
          <Icon icon={ChevronDown} size={14} />
        </View>
      </Touchable>
      <OptionSheet
        visible={isOpen && options.length > 0}
        onClose={() => setIsOpen(false)}
        title={t('budget.currencyTitle')}
        searchLabel={t('budget.searchCurrency')}
        options={options}
        value={value.currency}
        onSelect={selectCurrency}
      />
    </>
  );
}
