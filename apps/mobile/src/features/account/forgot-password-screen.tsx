import { zodResolver } from '@hookform/resolvers/zod';
import * as api from '@swimtrack/api/account';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useAction } from '@/sync/use-action';
import { Failure } from '@/shell/failure';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FormField } from '@/ui/form-field';
import { Text } from '@/ui/text';
import { requestPasswordReset } from '@/resources/sign-in';
import { EmailField } from './fields';

const outcomeOf = (canMail: boolean, email: string) =>
  canMail
    ? {
        icon: MailCheck,
        title: 'Check your email',
        message: `If ${email} has an account, a link is on its way. It works for 24 hours.`,
      }
    : {
        icon: KeyRound,
        title: 'Ask for a reset link',
        message: `This server does not send email. Whoever runs it can make a link for ${email}.`,
      };

export function ForgotPasswordScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.requestPasswordReset.body),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error, data, variables } = useAction(requestPasswordReset);
  const submit = handleSubmit((values) => mutate(values));
  return (
    <Screen title="Forgot password" back="/sign-in" narrow>
      {data && variables ? (
        <EmptyState {...outcomeOf(data.canMail, variables.email)}>
          <Button kind="secondary" label="Back to sign in" onPress={() => goBack('/sign-in')} />
        </EmptyState>
      ) : (
        <>
          <Text tone="muted">Enter your account’s email to get a link for choosing a new password.</Text>
          <FormField
            control={control}
            name="email"
            label="Email"
            as={EmailField}
            onSubmitEditing={() => submit()}
          />
          <Failure error={error} />
          <Button label="Send link" busy={isPending} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
