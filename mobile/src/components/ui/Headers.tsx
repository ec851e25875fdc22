import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A muted line above the title. */
  eyebrow?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, eyebrow, trailing }: TabHeaderProps) {
  return (
    <View className="min-h-[80px] flex-row items-center gap-3 px-5 pb-2 pt-4">
      <View className="flex-1">
        {eyebrow ? (
          <Text color="muted" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

interface BackButtonProps {
  onBack?: () => void;
  icon?: IconComponent;
  label?: string;
}

/** Goes back, or to the first tab when a link opened this screen with nothing under it. */
export function BackButton({ onBack, icon = ChevronLeft, label }: BackButtonProps) {
  const { t } = useTranslation('common');

  function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return <IconButton icon={icon} label={label ?? t('actions.back')} onPress={onBack ?? goBack} />;
}

interface BackHeaderProps extends Omit<BackButtonProps, 'label'> {
  title?: string;
  /** Sits beside the title. */
  badge?: ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
}

export function BackHeader({ title, badge, subtitle, trailing, ...buttonProps }: BackHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-2 pt-3">
      <BackButton {...buttonProps} />
      <View className="flex-1">
        {title ? (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" variant="subheading" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {badge}
          </View>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
