import { zodResolver } from '@hookform/resolvers/zod';
import { credentials } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { startSession } from '@/data/account';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Notice } from '@/ui/notice';

function CredentialsScreen({ mode }: { mode: 'sign-in' | 'sign-up' }) {
  const isNew = mode === 'sign-up';
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit(async (values) => {
    try {
      await startSession(mode, values);
      goBack('/swimmers');
    } catch (error) {
      setError('root', { message: error instanceof ApiError ? error.message : "Can't sign in, try again" });
    }
  });
  return (
    <Screen title={isNew ? 'Create an account' : 'Sign in'} back="/" narrow>
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={() => submit()}
      />
      {formState.errors.root && <Notice tone="danger">{formState.errors.root.message}</Notice>}
      <Button label={isNew ? 'Create account' : 'Sign in'} busy={formState.isSubmitting} onPress={submit} />
      <Button
        kind="quiet"
        label={isNew ? 'I already have an account' : 'Create an account'}
        onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
      />
    </Screen>
  );
}

export const SignInScreen = () => <CredentialsScreen mode="sign-in" />;
export const SignUpScreen = () => <CredentialsScreen mode="sign-up" />;
