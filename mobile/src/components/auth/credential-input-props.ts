import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';

import type { TextFieldProps } from '@/components/ui';

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export const PASSWORD_INPUT_PROPS = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
