import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { CameraSheet } from './camera-sheet.tsx';
import { PhotoViewer, type ShownPhoto } from './photo-viewer.tsx';
import { Thumbnail } from './thumbnail.tsx';

const TILE_SIZE = 80;
const PROGRESS_WORDS = { waiting: 'Waiting', refused: 'Refused' };

interface PhotoStripProps {
  photos: ShownPhoto[];
  add: (jpeg: ArrayBuffer) => Promise<void>;
}

/** A row of photos that open with a tap, and the button that takes another. */
export function PhotoStrip({ photos, add }: PhotoStripProps): ReactNode {
  const [isTaking, setIsTaking] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = photos.find(({ id }) => id === openId);

  return (
    <View style={styles.spaced}>
      {photos.length > 0 && (
        <FlatList
          horizontal
          data={photos}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.spaced}
          renderItem={({ item, index }) => (
            <Tile photo={item} label={`Photo ${index + 1}`} onPress={() => setOpenId(item.id)} />
          )}
        />
      )}
      <ButtonRow>
        <Button
          label="Add photo"
          icon={Camera}
          variant="secondary"
          onPress={() => setIsTaking(true)}
        />
      </ButtonRow>
      {isTaking && <CameraSheet keep={add} onClose={() => setIsTaking(false)} />}
      {open && <PhotoViewer photo={open} onClose={() => setOpenId(null)} />}
    </View>
  );
}

interface TileProps {
  photo: ShownPhoto;
  label: string;
  onPress: () => void;
}

function Tile({ photo, label, onPress }: TileProps): ReactNode {
  const palette = usePalette();
  const progress = photo.progress && PROGRESS_WORDS[photo.progress];
  const color = photo.progress === 'refused' ? palette.status.red.strong : palette.textMuted;
  return (
    <Pressable
      role="button"
      aria-label={progress ? `${label}, ${progress}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <Thumbnail photo={photo} icon={ImageIcon} size={TILE_SIZE} />
      {progress && (
        <Text variant="small" color={color}>
          {progress}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.sm },
  tile: { alignItems: 'center' },
  pressed: { opacity: 0.7 },
});
