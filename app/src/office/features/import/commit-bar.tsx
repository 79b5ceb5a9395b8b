import { Group, Text } from '@mantine/core';
import type { Import, ImportRow } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import type { PagedList } from '../../store/use-paged-list.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';
import { KINDS } from './kinds.ts';
import classes from './preview.module.css';
import {
  asksAboutUseTax,
  describeOutcomes,
  isColumnMissing,
  hasUnsettledPlaces,
  storedCountOf,
  titleOf,
} from './upload-facts.ts';
import { useCommit } from './use-commit.ts';
import type { Draft } from './use-draft.ts';

interface CommitBarProps {
  draft: Draft;
  rows: PagedList<ImportRow>;
}

export function CommitBar({ draft, rows }: CommitBarProps): ReactNode {
  const { upload } = draft;
  const commit = useCommit(upload);
  const disabledReason = whyPreviewIsStale(draft, rows) ?? whyNotReady(upload);

  return (
    <div className={classes.commitBar} data-sticky>
      <Problem message={draft.problem && `That change was not made. ${draft.problem}`} />
      <Problem message={commit.problem} />
      <Group justify="space-between" wrap="nowrap">
        <Text role="status" size="sm">
          {disabledReason ?? describeOutcomes(upload)}
        </Text>
        <BusyButton
          flex="none"
          disabled={disabledReason !== null}
          loading={commit.isPending}
          onClick={commit.start}
        >
          Import {countOf(storedCountOf(upload), KINDS[upload.kind].noun)}
        </BusyButton>
      </Group>
    </div>
  );
}

function whyPreviewIsStale(draft: Draft, { query }: PagedList<ImportRow>): string | null {
  if (draft.isChanging || query.isFetching) return 'Updating the preview…';
  return query.isError ? 'The preview must load first.' : null;
}

function whyNotReady(upload: Import): string | null {
  if (upload.kind === 'assets' && upload.validRows === 0 && isColumnMissing(upload, 'code')) {
    return 'Each asset needs a code. Choose its column under “Columns”, or add one to the file.';
  }
  const [question] = upload.questions;
  if (question) return `First answer the question about “${titleOf(upload, question)}”.`;
  if (upload.validRows === 0 && hasUnsettledPlaces(upload)) {
    return 'First create or match the places that you do not have.';
  }
  if (upload.validRows === upload.unchangedRows && upload.heldRows > 0) {
    return 'Each row that would change something is held back.';
  }
  if (upload.validRows === 0) return 'No row can be imported yet. The preview says why.';
  if (asksAboutUseTax(upload) && upload.choices.defaults.useTaxPaid === undefined) {
    return 'First say whether use tax was already paid.';
  }
  if (upload.moveCount > 0 && upload.choices.locationChange === null) {
    return 'First say why locations have changed.';
  }
  return upload.validRows === upload.unchangedRows ? 'This file would change nothing.' : null;
}
