import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import type { Tone } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  tone?: Tone;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone = 'accent',
  className,
  ...touchableProps
}: ListRowProps) {
  const { onPress, disabled, testID } = touchableProps;
  const rowClassName = mergeClassNames(
    'min-h-14 flex-row items-center gap-3 px-4 py-3',
    disabled && 'opacity-60',
    className,
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable className={rowClassName} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClassName} testID={testID}>
      {content}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
