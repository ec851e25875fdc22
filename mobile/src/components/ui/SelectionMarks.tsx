import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';

interface MarkProps {
  checked: boolean;
}

function Mark({ checked, shapeClassName }: MarkProps & { shapeClassName: string }) {
  const fill = checked ? 'bg-primary' : 'border-2 border-muted/50';
  return (
    <View className={`h-6 w-6 items-center justify-center ${shapeClassName} ${fill}`}>
      {checked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

/** Only the mark. The control around it has the `checkbox` role and the state. */
export function Checkbox({ checked }: MarkProps) {
  return <Mark checked={checked} shapeClassName="rounded-lg" />;
}

/** Only the mark. The control around it has the `radio` role and the state. */
export function RadioMark({ checked }: MarkProps) {
  return <Mark checked={checked} shapeClassName="rounded-full" />;
}
