import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/illustrations';
import { Text } from '@/components/ui';

import { HeroScreen } from './HeroScreen';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');

  return (
    <HeroScreen>
      <View className="gap-1 pb-2">
        <Wordmark />
        <Text color="muted">{t('signIn.tagline')}</Text>
      </View>
      <SignInForm />
    </HeroScreen>
  );
}
