import { zodResolver } from '@hookform/resolvers/zod';
import * as api from '@swimtrack/api/account';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useForm } from 'react-hook-form';
import { lapsedUserAtom } from '@/sync/session';
import { useAction } from '@/sync/use-action';
import { ServerRow } from './server/server-row';
import { PrivacyButton } from './privacy-button';
import { Failure } from '@/shell/failure';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Text } from '@/ui/text';
import { noteSignUp } from '@/resources/first-run';
import { signIn, signUp } from '@/resources/sign-in';
import { EmailField, NewPasswordField, PasswordField } from './fields';

const MODES = {
  signIn: {
    title: 'Sign in',
    action: 'Sign in',
    schema: api.signIn.body,
    send: signIn,
    Password: PasswordField,
    other: { label: 'Create an account', mode: 'signUp' },
  },
  signUp: {
    title: 'Create an account',
    action: 'Create account',
    schema: api.signUp.body,
    send: signUp,
    Password: NewPasswordField,
    other: { label: 'I already have an account', mode: 'signIn' },
  },
} as const;

export type CredentialsMode = keyof typeof MODES;

interface CredentialsFormProps {
  mode: CredentialsMode;
  onSwitch: (mode: CredentialsMode) => void;
  onSignedIn: () => void;
}

export function CredentialsForm({ mode, onSwitch, onSignedIn }: CredentialsFormProps) {
  const { action, schema, send, Password, other } = MODES[mode];
  const lapsedEmail = useAtomValue(lapsedUserAtom)?.email ?? '';
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: mode === 'signIn' ? lapsedEmail : '', password: '' },
  });
  const { mutate, isPending, error } = useAction((values: api.Credentials) => send(values).then(onSignedIn));
  const submit = handleSubmit((values) => mutate(values));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        as={EmailField}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        as={Password}
        onSubmitEditing={() => submit()}
      />
      {mode === 'signUp' && (
        <Text variant="small" tone="muted">
          Accounts are for people aged 13 and over. For a younger swimmer, a parent or guardian holds the
          account.
        </Text>
      )}
      <Failure error={error} unreachable="Can't sign in, try again" />
      <Button label={action} busy={isPending} onPress={submit} />
      <Button kind="secondary" label={other.label} onPress={() => onSwitch(other.mode)} />
      {mode === 'signIn' && (
        <Button kind="quiet" label="Forgot password?" onPress={() => router.push('/forgot-password')} />
      )}
      <PrivacyButton />
    </>
  );
}

const CredentialsScreen = ({ mode }: { mode: CredentialsMode }) => (
  <Screen title={MODES[mode].title} back="/" narrow>
    <Text tone="muted">
      Keep your swimmers, standards and goals on every device, even at a pool with no signal.
    </Text>
    <CredentialsForm
      mode={mode}
      onSwitch={(other) => router.replace(other === 'signIn' ? '/sign-in' : '/sign-up')}
      onSignedIn={() => {
        if (mode === 'signUp') noteSignUp();
        goBack('/swimmers');
      }}
    />
    <ServerRow />
  </Screen>
);

export const SignInScreen = () => <CredentialsScreen mode="signIn" />;
export const SignUpScreen = () => <CredentialsScreen mode="signUp" />;
