import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE } from '@music-social/core';
import { useState } from 'react';
import { pickPhoto } from '../../services/adapters/photoPicker';
import { asFailure } from '../../services/http';
import { accountApi } from '../../store/features/account';
import { Avatar, Button, Column, ErrorText, Inline } from '../ui';

interface PhotoFieldProps {
  displayName: string;
  photoUrl: string | null;
  onChange(photoUrl: string | null): void;
}

/** Uploads as soon as a photo is chosen, so what is shown is what the server made of it. */
export function PhotoField({ displayName, photoUrl, onChange }: PhotoFieldProps) {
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
    await upload(photo.form)
      .unwrap()
      .then((saved) => onChange(saved.photoUrl), report);
  }

  return (
    <Column gap="xs">
      <Inline wrap>
        <Avatar person={{ displayName: displayName.trim() || '?', photoUrl }} size={64} square />
        <Button
          title={photoUrl ? 'Change Photo' : 'Add Photo'}
          look="outlined"
          size="small"
          busy={isLoading}
          onPress={choose}
        />
        {photoUrl && (
          <Button
            title="Remove"
            label="Remove photo"
            look="bare"
            size="small"
            onPress={() =>
              remove()
                .unwrap()
                .then(() => onChange(null), report)
            }
          />
        )}
      </Inline>
      <ErrorText>{problem}</ErrorText>
    </Column>
  );
}
