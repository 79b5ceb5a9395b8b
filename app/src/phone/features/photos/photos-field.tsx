import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Field } from '../../ui/field.tsx';
import { AddPhotoButton } from './add-photo-button.tsx';
import { PhotoTiles } from './photo-tiles.tsx';
import type { DraftPhotos } from './use-draft-photos.ts';

export function PhotosField({ photos }: { photos: DraftPhotos }): ReactNode {
  const shown = photos.taken.map((photo) => ({
    id: photo.id,
    isOnPhone: true,
    caption: 'Not saved yet',
    remove: () => photos.remove(photo),
  }));
  return (
    <Field label="Photos (optional)">
      <View style={styles.parts}>
        <PhotoTiles photos={shown} />
        <AddPhotoButton add={photos.add} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
