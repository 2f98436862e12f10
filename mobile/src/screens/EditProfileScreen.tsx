import { ProfileFields, useProfileForm } from '../components/profile/ProfileFields';
import { LeaveGuard } from '../components/LeaveGuard';
import { Button, ErrorText, Screen, showRefusal } from '../components/ui';
import { toast } from '../services/toasts';
import { accountApi } from '../store/features/account';
import { useMe } from '../store/hooks';

export function EditProfileScreen({ onClose }: { onClose(): void }) {
  const profile = useProfileForm(useMe());
  const { form } = profile;
  const { isDirty, errors } = form.formState;
  const [saveProfile, { isLoading, isSuccess }] = accountApi.useSaveProfileMutation();

  const save = form.handleSubmit(async (values) => {
    const { error } = await saveProfile(values);
    if (error) showRefusal(form, error);
    else toast('Profile saved.');
  });

  const footer = (
    <>
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button title="Save" busy={isLoading} onPress={save} />
    </>
  );
  return (
    <Screen title="Edit profile" onClose={onClose} footer={footer}>
      <ProfileFields {...profile} />
      <LeaveGuard unsaved={isDirty} exit={isSuccess ? onClose : undefined} />
    </Screen>
  );
}
