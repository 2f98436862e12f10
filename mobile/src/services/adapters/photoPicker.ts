import * as ImagePicker from 'expo-image-picker';

/** Lets the person choose a photo, and returns it as a form to upload. The system picker needs no permission. */
export async function pickPhoto(): Promise<{ form: FormData; bytes: number } | undefined> {
  // Editing also turns an iPhone's HEIC into JPEG.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const form = new FormData();
  // A browser gives a File; React Native uploads from a description of one.
  form.append(
    'photo',
    asset.file ??
      ({ uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob),
  );
  return { form, bytes: asset.fileSize ?? 0 };
}
