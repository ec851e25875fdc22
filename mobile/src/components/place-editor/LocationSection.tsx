import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { Card, Divider, FieldError, FormTextField, ListRow, SectionHeader } from '@/components/ui';
import type { Coordinate } from '@/lib/geo';

import { PinPicker } from './PinPicker';
import { MAX_ADDRESS_LENGTH, type SectionProps } from './place-form';

export function LocationSection({ control, isPinLocked }: SectionProps & { isPinLocked: boolean }) {
  const { t } = useTranslation('places');
  const { field, fieldState } = useController({ control, name: 'pin' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pin = field.value;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmPin(coordinate: Coordinate) {
    field.onChange(coordinate);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionHeader title={t('location.title')} />
      <Card padded={false}>
        {pin && <MapThumbnail center={pin} />}
        {isPinLocked ? (
          <ListRow
            icon={Lock}
            tone="neutral"
            title={t('location.pinLocked')}
            subtitle={t('location.pinLockedHint')}
          />
        ) : (
          <ListRow
            icon={MapPin}
            title={t(pin ? 'location.movePin' : 'location.dropPin')}
            subtitle={t(pin ? 'location.pinHint' : 'location.dropPinHint')}
            onPress={openPicker}
          />
        )}
        {fieldState.error && (
          <View className="px-4 pb-3">
            <FieldError message={fieldState.error.message} />
          </View>
        )}
        <Divider className="mx-4" />
        <FormTextField
          control={control}
          name="address"
          label={t('location.address')}
          placeholder={t('location.addressPlaceholder')}
          hint={t('location.addressHint')}
          surface="inset"
          maxLength={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          className="p-4"
        />
      </Card>
      <PinPicker
        visible={isPickerOpen}
        initialPin={pin}
        onConfirm={confirmPin}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
