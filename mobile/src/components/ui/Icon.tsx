import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from '@/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative icon. The control or text around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'muted', filled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
