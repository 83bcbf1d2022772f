import { zodResolver } from '@hookform/resolvers/zod';
import * as api from '@swimtrack/api/account';
import { useForm } from 'react-hook-form';
import { useAction } from '@/sync/use-action';
import { Failure } from '@/shell/failure';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { changePassword } from '@/resources/sign-in';
import { NewPasswordField, PasswordField } from './fields';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.changePassword.body),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { mutate, isPending, error } = useAction(changePassword);
  const onSuccess = () => {
    onClose();
    toast('Password changed. Your other devices are signed out.');
  };
  const submit = handleSubmit((values) => mutate(values, { onSuccess }));
  return (
    <Sheet title="Change password" onClose={onClose}>
      <FormField control={control} name="currentPassword" label="Current password" as={PasswordField} />
      <FormField
        control={control}
        name="password"
        label="New password"
        as={NewPasswordField}
        onSubmitEditing={() => submit()}
      />
      <Failure error={error} />
      <Button label="Set password" busy={isPending} onPress={submit} />
    </Sheet>
  );
}
