import { MIN_PASSWORD_LENGTH } from '@swimtrack/api/account';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '@/ui/button';
import { TextField, type FieldProps } from '@/ui/field';

export const EmailField = (props: FieldProps) => (
  <TextField inputMode="email" autoComplete="email" autoCapitalize="none" {...props} />
);

export function PasswordField(props: FieldProps) {
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      label={isShown ? 'Hide' : 'Show'}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      enterKeyHint="go"
      secureTextEntry={!isShown}
      trailing={toggle}
      {...props}
    />
  );
}

export const NewPasswordField = (props: FieldProps) => (
  <PasswordField autoComplete="new-password" hint={`At least ${MIN_PASSWORD_LENGTH} characters`} {...props} />
);
