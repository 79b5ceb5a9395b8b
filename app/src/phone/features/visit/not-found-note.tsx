import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { ExpectedAsset } from '../../store/visit/read-checklist.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { NoteSheet } from '../scanner/note-sheet.tsx';

interface NotFoundNoteProps {
  asset: ExpectedAsset;
  note: string | null;
  onChange: (note: string | null) => void;
}

/** Goes under the row of an asset that is to be reported. */
export function NotFoundNote({ asset, note, onChange }: NotFoundNoteProps): ReactNode {
  const { status, border } = usePalette();
  const [isEditing, setIsEditing] = useState(false);

  function save(newNote: string | null): void {
    onChange(newNote);
    setIsEditing(false);
  }

  return (
    <View style={[styles.row, { backgroundColor: status.red.soft, borderColor: border }]}>
      <Text variant="small" style={styles.note}>
        {note}
      </Text>
      <Button
        label={note === null ? 'Add note' : 'Edit note'}
        variant="secondary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NoteSheet
          title={`${asset.code} not found`}
          fieldLabel="What do you know about it?"
          saveLabel="Add to report"
          discardMessage="What you typed will not be in the report."
          initialNote={note ?? ''}
          onSave={save}
          onCancel={() => setIsEditing(false)}
        >
          <Text variant="title">{asset.name}</Text>
        </NoteSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  note: { flex: 1 },
});
