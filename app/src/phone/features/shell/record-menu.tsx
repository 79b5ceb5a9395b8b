import { can, type Action } from '@tracking/domain/permissions';
import { Stack, useFocusEffect } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionState } from '../../hooks/use-session.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Menu, type MenuItem } from '../../ui/menu.tsx';

export interface RecordAction extends MenuItem {
  needs: Action;
}

interface RecordMenuProps {
  /** Stands in the header, beside the menu's button. */
  editLink: ReactNode;
  actions: RecordAction[];
}

/** Puts a record's rare actions in its header. It goes after the `Screen`, to lie over it. */
export function RecordMenu({ editLink, actions }: RecordMenuProps): ReactNode {
  const member = useSessionState((state) => state.member);
  const [isOpen, setIsOpen] = useState(false);
  const close = useCallback(() => setIsOpen(false), []);
  // The header stays within reach, so Edit can leave the screen with the menu open.
  useFocusEffect(useCallback(() => close, [close]));
  const allowed = actions.filter(({ needs }) => can(member, needs));
  const buttons = (
    <View style={styles.buttons}>
      {editLink}
      {allowed.length > 0 && (
        <IconButton label="More actions" icon={Ellipsis} onPress={() => setIsOpen(!isOpen)} />
      )}
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ headerRight: () => buttons }} />
      {isOpen && <Menu items={allowed} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
