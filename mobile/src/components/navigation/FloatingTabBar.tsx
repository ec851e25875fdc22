import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Building from 'lucide-react-native/icons/building-complex';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackgroundFade, CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { haptics, radii, shadows, useTheme } from '@/theme';

import {
  CENTER_ACTION_RISE,
  getTabBarBottomMargin,
  TAB_BAR_HEIGHT,
  TAB_BAR_SIDE_MARGIN,
} from './tab-bar-layout';

const CENTER_ACTION_SIZE = 62;

const TAB_ICONS = {
  index: House,
  trips: Luggage,
  inbox: Inbox,
  places: Building,
  messages: MessageCircle,
  profile: UserRound,
};

type TabName = keyof typeof TAB_ICONS;

const ROLE_LAYOUTS = {
  traveller: { leadingTabs: ['index', 'trips'], centerLabelKey: 'actions.postStay' },
  host: { leadingTabs: ['inbox', 'places'], centerLabelKey: 'actions.addPlace' },
} as const;

const TRAILING_TABS = ['messages', 'profile'] as const;

interface TabProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps) {
  const { t } = useTranslation('common');
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={badgeCount > 0 ? t('unreadLabel', { label, count: badgeCount }) : label}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1"
    >
      <View>
        <Icon icon={TAB_ICONS[name]} size={22} color={color} />
        <View className="absolute -top-1.5 left-3.5 w-10 items-start">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function CenterAction({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      className="absolute top-0 self-center rounded-full bg-card p-1"
      style={{ width: CENTER_ACTION_SIZE, height: CENTER_ACTION_SIZE }}
    >
      <View className="flex-1 rounded-full" style={shadows.primary}>
        <LinearGradient
          colors={[colors.highlight, colors.primary]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.9, y: 1 }}
          style={[StyleSheet.absoluteFill, { borderRadius: radii.pill }]}
        />
        <View className="flex-1 items-center justify-center">
          <Icon icon={Plus} size={26} color="onPrimary" />
        </View>
      </View>
    </Touchable>
  );
}

interface FloatingTabBarProps extends BottomTabBarProps {
  role: keyof typeof ROLE_LAYOUTS;
  badges?: Partial<Record<TabName, number>>;
  onCenterPress: () => void;
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
  role,
  badges,
  onCenterPress,
}: FloatingTabBarProps) {
  const { t } = useTranslation('common');
  const { leadingTabs, centerLabelKey } = ROLE_LAYOUTS[role];
  const bottomMargin = getTabBarBottomMargin(insets.bottom);
  const selectedName = state.routes[state.index]?.name;

  function openTab(name: TabName) {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name === selectedName || event.defaultPrevented) return;
    haptics.select();
    navigation.navigate(name);
  }

  function renderTab(name: TabName) {
    return (
      <Tab
        key={name}
        name={name}
        isSelected={name === selectedName}
        badgeCount={badges?.[name] ?? 0}
        onPress={() => openTab(name)}
      />
    );
  }

  return (
    <>
      <BackgroundFade edge="bottom" height={bottomMargin + TAB_BAR_HEIGHT} opacity={1} />
      {/* The padding keeps the raised action inside this view, where Android delivers touches. */}
      <View
        className="absolute"
        style={{
          left: TAB_BAR_SIDE_MARGIN,
          right: TAB_BAR_SIDE_MARGIN,
          bottom: bottomMargin,
          paddingTop: CENTER_ACTION_RISE,
        }}
      >
        <View
          role="tablist"
          className="flex-row rounded-tab-bar border border-border bg-card px-1"
          style={{ ...shadows.floating, height: TAB_BAR_HEIGHT }}
        >
          {leadingTabs.map(renderTab)}
          <View style={{ width: CENTER_ACTION_SIZE }} />
          {TRAILING_TABS.map(renderTab)}
        </View>
        <CenterAction label={t(centerLabelKey)} onPress={onCenterPress} />
      </View>
    </>
  );
}
