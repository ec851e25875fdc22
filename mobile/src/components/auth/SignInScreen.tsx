import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WelcomeHero, Wordmark } from '@/components/illustrations';
import { Screen, Text, useBottomClearance } from '@/components/ui';

import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const bottomClearance = useBottomClearance();

  return (
    <Screen bleedTop padded={false}>
      <WelcomeHero className="min-h-56 grow" />
      <View
        className="-mt-6 gap-3 rounded-t-sheet bg-card px-6 pt-6"
        // The card's colour continues under the home indicator.
        style={{ marginBottom: -bottomClearance, paddingBottom: bottomClearance }}
      >
        <View className="gap-1 pb-2">
          <Wordmark />
          <Text color="muted">{t('signIn.tagline')}</Text>
        </View>
        <SignInForm />
      </View>
    </Screen>
  );
}
