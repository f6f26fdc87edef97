import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { useCurrentUser, useUpdateMe } from '@/api/hooks/me';
import { useServerForm } from '@/api/useServerForm';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';

import {
  buildProfileRequest,
  getProfileValues,
  profileSchema,
  type ProfileValues,
} from './profileForm';
import { ProfileFormFooter } from './ProfileFormFooter';

interface ProfileEditLayoutProps {
  title: string;
  savedMessage: string;
  renderFields: (control: Control<ProfileValues>) => ReactNode;
}

/** A screen that edits some of the profile's fields, and sends the others unchanged. */
export function ProfileEditLayout({ title, savedMessage, renderFields }: ProfileEditLayoutProps) {
  const me = useCurrentUser();
  const updateMutation = useUpdateMe();
  const { form, ...submission } = useServerForm<ProfileValues>({
    schema: profileSchema,
    defaultValues: getProfileValues(me),
    onSubmit: async (values) => {
      await updateMutation.mutateAsync(buildProfileRequest(values));
      showToast(savedMessage);
      leaveScreen();
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <ScreenLayout
      variant="pushed"
      title={title}
      isScrollable
      footer={<ProfileFormFooter submitLabel="Save" {...submission} />}
    >
      {renderFields(form.control)}
    </ScreenLayout>
  );
}
