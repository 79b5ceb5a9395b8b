import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { PhotoViewer, type ShownPhoto } from './photo-viewer.tsx';
import { Thumbnail } from './thumbnail.tsx';

const TILE_SIZE = 72;
const PROGRESS_WORDS = { waiting: 'Waiting', refused: 'Refused' };

/** A row of photos, each of which opens at full size with a tap. */
export function PhotoTiles({ photos }: { photos: ShownPhoto[] }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = photos.find(({ id }) => id === openId);
  if (photos.length === 0) return null;

  return (
    <>
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
        renderItem={({ item, index }) => (
          <Tile photo={item} label={`Photo ${index + 1}`} onPress={() => setOpenId(item.id)} />
        )}
      />
      {open && <PhotoViewer photo={open} onClose={() => setOpenId(null)} />}
    </>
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
  row: { gap: space.sm },
  tile: { alignItems: 'center' },
  pressed: { opacity: 0.7 },
});
