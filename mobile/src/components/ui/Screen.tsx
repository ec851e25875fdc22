import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/class-names';
import { motion, spacing } from '@/theme';

import { BackgroundFade } from './BackgroundFade';
import { OfflineBanner } from './OfflineBanner';
import { useBottomClearance } from './use-bottom-clearance';
import { useRefreshControl } from './use-refresh-control';

// Leaves room under a focused input for its error or hint.
const FOCUSED_INPUT_MARGIN = 56;
const HEADER_BACKDROP_SCROLL_OFFSET = 120;

const styles = StyleSheet.create({
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
});

interface BodyProps extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard. Usually an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False removes the screen margin and the gap between children. */
  padded?: boolean;
  contentClassName?: string;
  onScroll?: (offsetY: number) => void;
}

interface ScreenProps extends Omit<BodyProps, 'onScroll'> {
  /** With `bleedTop`, a function can add a title once the content has scrolled under it. */
  header?: ReactNode | ((isScrolled: boolean) => ReactNode);
  /** False for a list, map or thread, which fills the screen and scrolls on its own. */
  scroll?: boolean;
  /** Lets the content run under the status bar and the header. */
  bleedTop?: boolean;
}

function ScrollingBody({
  footer,
  onRefresh,
  padded = true,
  contentClassName,
  onScroll,
  children,
}: BodyProps) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomMargin = padded ? spacing.screenMargin : 0;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: bottomMargin + (footer ? 0 : bottomClearance),
        }}
      >
        <View className={mergeClassNames('grow', padded && 'gap-3 px-5 pt-1', contentClassName)}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ footer, contentClassName, children }: BodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's home indicator padding slides behind the keyboard.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={{ flex: 1 }}
    >
      <View className={mergeClassNames('flex-1', contentClassName)}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

function FloatingHeader({ hasBackdrop, children }: PropsWithChildren<{ hasBackdrop: boolean }>) {
  const insets = useSafeAreaInsets();
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hasBackdrop ? 1 : 0, motion.base),
  }));
  // Without a header, the screen has placed its own buttons there, and the banner goes below them.
  const bannerOffset = children ? 0 : spacing.touchTarget + spacing.rowGap;
  return (
    <View style={styles.floatingHeader}>
      <BackgroundFade edge="top" height={insets.top + spacing.screenMargin} opacity={0.6} />
      <View style={[styles.passThrough, { paddingTop: insets.top }]}>
        <View className="pointer-events-none absolute inset-0">
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <View className="flex-1 border-b border-border bg-background" />
          </Animated.View>
        </View>
        {children}
      </View>
      <View className="pointer-events-none" style={{ paddingTop: bannerOffset }}>
        <OfflineBanner />
      </View>
    </View>
  );
}

/** The frame of every screen: safe areas, offline banner, keyboard, refresh and tab bar clearance. */
export function Screen({ header, scroll = true, bleedTop = false, ...bodyProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const Body = scroll ? ScrollingBody : FixedBody;
  const headerView = typeof header === 'function' ? header(isScrolled) : header;

  function trackScroll(offsetY: number) {
    setIsScrolled(offsetY > HEADER_BACKDROP_SCROLL_OFFSET);
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: bleedTop ? 0 : insets.top }}>
      {!bleedTop && <OfflineBanner />}
      {!bleedTop && headerView}
      <Body {...bodyProps} onScroll={bleedTop ? trackScroll : undefined} />
      {bleedTop && <FloatingHeader hasBackdrop={isScrolled}>{headerView}</FloatingHeader>}
    </View>
  );
}
