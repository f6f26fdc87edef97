import { changePassword } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { PasswordField } from '@/features/auth/PasswordField';
import { passwordChangeSchema } from '@/features/auth/schemas';

export function PasswordChangeScreen() {
  const { form, ...submission } = useServerForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', new_password: '' },
    onSubmit: async (body) => {
      await changePassword({ body });
      showToast('Password changed');
      leaveScreen();
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <AuthFormLayout
      title="Change password"
      description="You stay signed in here, and are signed out everywhere else."
      submitLabel="Save password"
      {...submission}
    >
      <PasswordField
        control={form.control}
        name="current_password"
        label="Current password"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        isNew
        onSubmitEditing={submission.submit}
      />
    </AuthFormLayout>
  );
}
