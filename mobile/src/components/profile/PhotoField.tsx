import { MAX_PHOTO_BYTES, type Me, PHOTO_TOO_LARGE } from '@music-social/core';
import { useState } from 'react';
import { pickPhoto } from '../../services/adapters/photoPicker';
import { asFailure } from '../../services/http';
import { accountApi } from '../../store/features/account';
import { Avatar, Button, Column, ErrorText, Inline } from '../ui';

/** Uploads as soon as a photo is chosen, so what is shown is what the server made of it. */
export function usePhoto(me?: Me) {
  // A sign-up that was left half done may have uploaded one, which finishing would publish.
  const earlier = accountApi.useMyPhotoQuery(undefined, { skip: Boolean(me) }).data;
  const [changed, setChanged] = useState<Pick<Me, 'photoUrl'>>();
  const [upload, { isLoading }] = accountApi.useUploadPhotoMutation();
  const [remove] = accountApi.useRemovePhotoMutation();
  const [problem, setProblem] = useState<string>();
  const report = (error: unknown) => setProblem(asFailure(error).message);

  async function choose() {
    setProblem(undefined);
    const photo = await pickPhoto().catch(() =>
      setProblem("Couldn't open that file. Choose a JPEG, PNG or WebP."),
    );
    if (!photo) return;
    if (photo.bytes > MAX_PHOTO_BYTES) return setProblem(PHOTO_TOO_LARGE);
    await upload(photo.form).unwrap().then(setChanged, report);
  }

  const clear = () =>
    remove()
      .unwrap()
      .then(() => setChanged({ photoUrl: null }), report);
  return {
    photoUrl: (changed ?? me ?? earlier)?.photoUrl ?? null,
    uploading: isLoading,
    problem,
    choose,
    clear,
  };
}

interface PhotoFieldProps {
  displayName: string;
  photo: ReturnType<typeof usePhoto>;
}

export function PhotoField({ displayName, photo }: PhotoFieldProps) {
  const { photoUrl, uploading, problem, choose, clear } = photo;
  return (
    <Column gap="xs">
      <Inline wrap>
        <Avatar person={{ displayName: displayName.trim(), photoUrl }} size={64} square />
        <Button
          title={photoUrl ? 'Change Photo' : 'Add Photo'}
          look="outlined"
          size="small"
          busy={uploading}
          onPress={choose}
        />
        {photoUrl && <Button title="Remove" label="Remove photo" look="bare" size="small" onPress={clear} />}
      </Inline>
      <ErrorText>{problem}</ErrorText>
    </Column>
  );
}
