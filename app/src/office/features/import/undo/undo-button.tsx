import { Button } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import Undo2 from 'lucide-react/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { UndoDialog } from './undo-dialog.tsx';

/** The server removes an import soon after `undoableUntil`, and refuses an undo in between. */
export function UndoButton({ upload, label }: { upload: Import; label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (upload.undoableUntil === null) return null;

  return (
    <>
      <Button variant="default" leftSection={<Undo2 size={14} />} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && <UndoDialog upload={upload} onClose={() => setIsOpen(false)} />}
    </>
  );
}
