import { Button, FileButton, Text, ThemeIcon } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import-upload';
import FileUp from 'lucide-react/icons/file-up';
import { useRef, useState, type ReactNode } from 'react';
import { Problem } from '../../ui/problem.tsx';
import classes from './upload.module.css';

const LARGEST_FILE = `${MAX_IMPORT_BYTES / 1024 ** 2} MB`;

interface DropZoneProps {
  prompt: string;
  /** Why the server refused the last file. */
  refusal: string | undefined;
  onFile: (file: File) => void;
}

export function DropZone({ prompt, refusal, onFile }: DropZoneProps): ReactNode {
  const [isOver, setIsOver] = useState(false);
  const [problem, setProblem] = useState<string>();
  const resetPicker = useRef<() => void>(null);

  function take(file: File | null | undefined): void {
    // Otherwise the same file, once it is mended, could not be picked again.
    resetPicker.current?.();
    if (!file) return;
    if (file.size <= MAX_IMPORT_BYTES) onFile(file);
    else setProblem(`${file.name} is over ${LARGEST_FILE}. Split it, and import each part.`);
  }

  // Accept a drop anywhere in the window, or the browser would open a file that missed the zone.
  useWindowEvent('dragover', (event) => {
    event.preventDefault();
    setIsOver(true);
  });
  useWindowEvent('dragleave', () => setIsOver(false));
  useWindowEvent('drop', (event) => {
    event.preventDefault();
    setIsOver(false);
    const files = event.dataTransfer?.files ?? [];
    if (files.length > 1) setProblem('Drop one file at a time.');
    else take(files[0]);
  });

  return (
    <>
      <div className={classes.dropZone} data-over={isOver}>
        <ThemeIcon variant="default" size={40} radius="md" c="dimmed">
          <FileUp size={20} />
        </ThemeIcon>
        <Text fw={600}>{prompt}</Text>
        <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetPicker} onChange={take}>
          {(props) => <Button {...props}>Choose a file</Button>}
        </FileButton>
        <Text size="xs" c="dimmed">
          Excel (.xlsx), CSV or TSV, up to {MAX_IMPORT_ROWS.toLocaleString()} rows and{' '}
          {LARGEST_FILE}
        </Text>
      </div>
      <Problem message={problem ?? refusal} />
    </>
  );
}
