import { View } from 'react-native';

import { type IconComponent, IconTile, Text } from '@/components/ui';

interface FormIntroProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The icon, title and sentence above the form of an onboarding step. */
export function FormIntro({ icon, title, message }: FormIntroProps) {
  return (
    <View className="gap-2 pb-2 pt-3">
      <IconTile icon={icon} />
      <Text role="heading" variant="title" className="mt-2">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
