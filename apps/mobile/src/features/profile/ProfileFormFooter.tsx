import { useIsSavingProfilePhoto } from '@/api/hooks/profile';
import { FormFooter, type FormFooterProps } from '@/components/FormFooter';

/** Waits for a photo upload: both requests return the whole user, and the older must not win. */
export function ProfileFormFooter(props: FormFooterProps) {
  return <FormFooter {...props} isDisabled={useIsSavingProfilePhoto()} />;
}
