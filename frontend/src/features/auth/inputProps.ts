import type { TextFieldProps } from '@/components/TextField';
import { MAX_PLAYER_NAME_LENGTH } from '@/constants/players';

type InputProps = Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  icon: 'at-sign',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS password managers pair a password with the `username` input.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const PASSWORD_INPUT_PROPS = {
  icon: 'lock-keyhole',
  isPassword: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const NAME_INPUT_PROPS = {
  icon: 'user-round',
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_PLAYER_NAME_LENGTH,
} satisfies InputProps;
