import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import type { CommunityDetail, CommunityJoinPolicy } from '@/api/generated';
import { saveCommunity } from '@/api/hooks/communities';
import { useServerForm } from '@/api/useServerForm';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';

import { JOIN_POLICY_OPTIONS, TYPE_OPTIONS } from './labels';
import {
  communitySchema,
  type CommunityValues,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from './schemas';

const JOIN_POLICY_HINTS: Record<CommunityJoinPolicy, string> = {
  open: 'Anyone can join right away.',
  approval: 'You approve each reader who asks to join.',
};

interface CommunityFormProps {
  /** The community to edit; absent for a new one. */
  communityId?: string;
  defaultValues: Partial<CommunityValues>;
  onSaved: (community: CommunityDetail) => void;
}

export function CommunityForm({ communityId, defaultValues, onSaved }: CommunityFormProps) {
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const { form, ...submission } = useServerForm({
    schema: communitySchema,
    defaultValues,
    onSubmit: saveValues,
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const { control } = form;

  async function saveValues({ city, ...details }: CommunityValues) {
    const community = await saveCommunity({ ...details, city_id: city.id }, communityId);
    showToast(communityId ? 'Changes saved' : 'Community created');
    leaveScreen(() => onSaved(community));
  }

  return (
    <ScreenLayout
      variant="modal"
      title={communityId ? 'Edit community' : 'New community'}
      isScrollable
      footer={<FormFooter submitLabel={communityId ? 'Save' : 'Create'} {...submission} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sunday Book Swap"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('description')}
        maxCount={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Who is it for, and where do you meet?"
        multiline
        maxCount={MAX_DESCRIPTION_LENGTH}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label="Type">
            <ChipGroup label="Type" options={TYPE_OPTIONS} value={value} onChange={onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="city"
        render={({ field: { value, onChange } }) => (
          <Field label="City">
            <ListGroup>
              <ListRow icon={MapPin} title={value.name} onPress={() => setIsCityPickerOpen(true)} />
            </ListGroup>
            <CityPickerSheet
              isOpen={isCityPickerOpen}
              onClose={() => setIsCityPickerOpen(false)}
              selectedCityId={value.id}
              onSelect={onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="join_policy"
        render={({ field: { value, onChange } }) => (
          <Field label="Who can join" hint={JOIN_POLICY_HINTS[value]}>
            <SegmentedControl
              role="radio"
              label="Who can join"
              options={JOIN_POLICY_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
    </ScreenLayout>
  );
}
