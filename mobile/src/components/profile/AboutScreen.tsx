import Constants from 'expo-constants';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WelcomeHero, Wordmark } from '@/components/illustrations';
import {
  BackHeader,
  Card,
  Icon,
  type IconComponent,
  ListGroup,
  ListRow,
  QueryBoundary,
  RowSkeleton,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components/ui';
import { openExternalLink } from '@/lib/external-links';
import { joinDetails } from '@/lib/text';
import { useAbout } from '@/services/account';
import type { Schemas } from '@/services/types';

interface LinkRowProps {
  url: string;
  title: string;
  subtitle?: string;
  icon?: IconComponent;
}

function LinkRow({ url, ...rowProps }: LinkRowProps) {
  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ArrowUpRight} size={18} />}
      onPress={() => openExternalLink(url)}
      {...rowProps}
    />
  );
}

function AboutLinks({ about }: { about: Schemas['About'] }) {
  const { t } = useTranslation('profile');
  const { support_url, terms_url, privacy_url, data_credits } = about;
  return (
    <>
      {(support_url ?? terms_url ?? privacy_url) && (
        <ListGroup>
          {support_url && <LinkRow icon={LifeBuoy} title={t('about.support')} url={support_url} />}
          {terms_url && <LinkRow icon={FileText} title={t('about.terms')} url={terms_url} />}
          {privacy_url && (
            <LinkRow icon={ShieldCheck} title={t('about.privacy')} url={privacy_url} />
          )}
        </ListGroup>
      )}
      <SectionHeader title={t('about.credits')} />
      <ListGroup>
        {data_credits.map(({ name, usage, license, url }) => (
          <LinkRow key={name} title={name} subtitle={joinDetails(usage, license)} url={url} />
        ))}
      </ListGroup>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('profile');
  const aboutQuery = useAbout();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<BackHeader title={t('rows.about')} />} onRefresh={aboutQuery.refetch}>
      <Card padded={false}>
        <WelcomeHero className="aspect-[3/2]" />
        <View className="gap-0.5 p-4">
          <Wordmark />
          <Text color="muted">{t('about.tagline')}</Text>
          {version && (
            <Text variant="caption" color="muted">
              {t('about.version', { version })}
            </Text>
          )}
        </View>
      </Card>
      <QueryBoundary
        query={aboutQuery}
        skeleton={
          <SkeletonList count={3}>
            <RowSkeleton />
          </SkeletonList>
        }
      >
        {(about) => <AboutLinks about={about} />}
      </QueryBoundary>
    </Screen>
  );
}
