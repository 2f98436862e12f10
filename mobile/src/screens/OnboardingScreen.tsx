/** The profile form, then a preview of the card that others will see. */
import type { ProfileInput } from '@music-social/core';
import { useState } from 'react';
import { ClaimChoices, useClaimChoices } from '../components/people/ClaimChoices';
import { ProfileCard } from '../components/profile/ProfileCard';
import { ProfileFields, useProfileForm } from '../components/profile/ProfileFields';
import { Button, Entrance, ErrorText, Screen, showRefusal, Text } from '../components/ui';
import { useBackButton } from '../hooks/useBackButton';
import { asFailure } from '../services/http';
import { accountApi, signOut } from '../store/features/account';
import { useAppDispatch } from '../store/hooks';
import { counted } from '../utils/words';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const profile = useProfileForm();
  const [preview, setPreview] = useState<ProfileInput>();
  const [problem, setProblem] = useState<string>();
  const [save, { isLoading }] = accountApi.useSaveProfileMutation();
  const claims = useClaimChoices();
  const { photo } = profile;
  const backToForm = () => setPreview(undefined);
  useBackButton(Boolean(preview), backToForm);

  async function finish(values: ProfileInput) {
    setProblem(undefined);
    const obstacle = await claims.settle();
    if (obstacle) return setProblem(obstacle);
    const { error } = await save(values);
    if (!error) return;
    if (!asFailure(error).fields) return setProblem(asFailure(error).message);
    backToForm();
    showRefusal(profile.form, error);
  }

  if (!preview) {
    return (
      <Screen
        key="form"
        title="Set up your card."
        footer={
          <Button
            title="Preview Public Profile"
            onPress={profile.form.handleSubmit((values) => setPreview(values))}
          />
        }
      >
        <ProfileFields {...profile} />
        <Button title="Use Another Email" look="bare" onPress={() => dispatch(signOut())} />
      </Screen>
    );
  }
  return (
    <Screen
      key="preview"
      title="Your public profile"
      onBack={backToForm}
      footer={
        <>
          {/* A long card pushes the list out of view. */}
          {claims.ticked > 0 && (
            <Text variant="small" colour="secondary" centred>
              This connects you with {counted(claims.ticked, 'person', 'people')}, listed under your card.
            </Text>
          )}
          <ErrorText>{problem ?? (photo.problem && `Your photo wasn't saved. ${photo.problem}`)}</ErrorText>
          <Button
            title="Finish"
            busy={isLoading || claims.settling || photo.uploading}
            onPress={() => finish(preview)}
          />
        </>
      }
    >
      <Text colour="secondary">
        This is the card that people see when they scan your code or tap your tag. Your email and city stay
        private.
      </Text>
      <Entrance>
        <ProfileCard profile={{ ...preview, photoUrl: photo.photoUrl }} />
      </Entrance>
      <ClaimChoices {...claims} />
    </Screen>
  );
}
