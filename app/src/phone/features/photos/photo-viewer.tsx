import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';
import { Picture, type PictureOf } from './picture.tsx';

export interface ShownPhoto extends PictureOf {
  /** Such as who took it, and when. */
  caption: string;
  /** Set while the server does not have it. */
  progress?: 'waiting' | 'refused';
  /** Null for one that the member may not remove. */
  remove: (() => Promise<void> | void) | null;
}

export function PhotoViewer({
  photo,
  onClose,
}: {
  photo: ShownPhoto;
  onClose: () => void;
}): ReactNode {
  const { confirm } = useDevice();
  const removal = useMutation({ mutationFn: confirmRemoval });

  async function confirmRemoval(): Promise<void> {
    const isAgreed = await confirm({
      title: 'Remove this photo?',
      message: 'It cannot be brought back.',
      confirmLabel: 'Remove',
    });
    if (isAgreed) await photo.remove?.();
  }

  const footer = (
    <>
      {removal.isError && <WriteFailedNotice title="The photo was not removed" />}
      <Text variant="small" muted>
        {photo.caption}
      </Text>
      {photo.remove && (
        <Button
          label="Remove photo"
          icon={Trash}
          variant="plain"
          busy={removal.isPending}
          onPress={removal.mutate}
        />
      )}
    </>
  );
  const notLoaded = (
    <EmptyState
      icon={ImageOff}
      title="The photo could not be loaded"
      message="Check the connection, and open it again."
    />
  );
  return (
    <Sheet title="Photo" closeLabel="Done" onCancel={onClose}>
      <Screen footer={footer}>
        {/* Pinching zooms it on iOS. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          maximumZoomScale={4}
          contentContainerStyle={styles.fill}
        >
          <Picture photo={photo} size="file" fit="contain" fallback={notLoaded} />
        </ScrollView>
      </Screen>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
