import { View } from 'react-native';

import { Text } from '@/components/ui';

/** The title and sentence above the form of an onboarding step. */
export function FormIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
