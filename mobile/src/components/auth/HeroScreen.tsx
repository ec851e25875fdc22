import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { WelcomeHero } from '@/components/illustrations';
import { Screen, useBottomClearance } from '@/components/ui';

interface HeroScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** A form on a card, under an illustration that takes the remaining height. */
export function HeroScreen({ header, children }: HeroScreenProps) {
  const bottomClearance = useBottomClearance();
  return (
    <Screen bleedTop padded={false} header={header}>
      <WelcomeHero className="min-h-56 grow" />
      <View
        className="-mt-6 gap-3 rounded-t-sheet bg-card px-6 pt-6"
        // The card's colour continues under the home indicator.
        style={{ marginBottom: -bottomClearance, paddingBottom: bottomClearance }}
      >
        {children}
      </View>
    </Screen>
  );
}
