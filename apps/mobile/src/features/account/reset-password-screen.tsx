import { zodResolver } from '@hookform/resolvers/zod';
import * as api from '@swimtrack/api/account';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useAction } from '@/sync/use-action';
import { Failure } from '@/shell/failure';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { toast } from '@/ui/toast';
import { resetPassword } from '@/resources/sign-in';
import { NewPasswordField } from './fields';

function onSuccess() {
  toast('Password changed. Sign in with the new one.');
  router.replace('/sign-in');
}

export function ResetPasswordScreen() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.resetPassword.body.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const { mutate, isPending, error } = useAction(resetPassword);
  if (!token) return <Redirect href="/forgot-password" />;
  const submit = handleSubmit(({ password }) => mutate({ token, password }, { onSuccess }));
  return (
    <Screen title="Reset password" back="/sign-in" narrow>
      <FormField
        control={control}
        name="password"
        label="New password"
        as={NewPasswordField}
        onSubmitEditing={() => submit()}
      />
      <Failure error={error} />
      <Button label="Set password" busy={isPending} onPress={submit} />
      {error && (
        <Button kind="quiet" label="Ask for a new link" onPress={() => router.replace('/forgot-password')} />
      )}
    </Screen>
  );
}
