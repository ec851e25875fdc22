import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, RadioMark, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { type Role, useRoleStore } from '@/stores/role';
import { haptics } from '@/theme';

const ROLE_OPTIONS = [
  { role: 'traveller', icon: Luggage },
  { role: 'host', icon: House },
] as const;

export function RoleSwitch() {
  const { t } = useTranslation('profile');
  const { role: currentRole, setRole } = useRoleStore();
  const isSideBySide = !useHasLargeText();

  function selectRole(role: Role) {
    haptics.select();
    setRole(role);
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('roles.label')}
      className={isSideBySide ? 'flex-row gap-3' : 'gap-3'}
    >
      {ROLE_OPTIONS.map(({ role, icon }) => {
        const isSelected = role === currentRole;
        return (
          <Card
            key={role}
            padded={false}
            selected={isSelected}
            className={isSideBySide ? 'flex-1' : undefined}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectRole(role)}
              className="grow gap-0.5 p-4"
            >
              <View className="mb-2 flex-row justify-between">
                <IconTile icon={icon} tone={isSelected ? 'accent' : 'neutral'} />
                <RadioMark checked={isSelected} />
              </View>
              <Text variant="label">{t(`roles.${role}.title`)}</Text>
              <Text variant="caption" color="muted">
                {t(`roles.${role}.subtitle`)}
              </Text>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}
