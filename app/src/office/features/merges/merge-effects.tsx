import { Stack, Text } from '@mantine/core';
import { describeChange } from '@tracking/domain/change-words';
import type { AccountMergePreview, LocationMergePreview } from '@tracking/domain/schemas/merge';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Muted } from '../../ui/muted.tsx';
import { ChangeLines } from '../history/change-lines.tsx';
import { LightChanges } from '../locations/pin-preview.tsx';

const MOST_NAMES_SHOWN = 10;

interface MergeEffectsProps {
  /** Of the record that goes. */
  name: string;
  preview: AccountMergePreview | LocationMergePreview;
}

export function MergeEffects({ name, preview }: MergeEffectsProps): ReactNode {
  const { company } = useIdentity();
  const { changes, names } = preview;
  const dropped = describeChange({ action: 'edited', fields: preview.dropped, names }, company);
  const records = `${countOf(preview.assetCount, 'asset')} and ${countOf(preview.scanCount, 'scan')}`;

  return (
    <>
      {'locationCount' in preview ? (
        <>
          <Text>
            {countOf(preview.locationCount, 'location')}, {records} come over from {name}, with
            their history. Every location keeps its pin, its use-tax rate and its lights.
          </Text>
          <Renamed locations={preview.renamed} />
        </>
      ) : (
        <>
          <Text>
            {records} come over from {name}, with their history. The pin and the use-tax rates of
            the location that you keep apply to them.
          </Text>
          <LightChanges changes={preview.lightChanges} />
        </>
      )}
      {Object.keys(changes).length > 0 && (
        <Section title="Changed in the one that you keep">
          <ChangeLines change={{ action: 'edited', fields: changes, names }} />
        </Section>
      )}
      {dropped.length > 0 && (
        <Section title="Kept only in the change log">
          {dropped.map(({ label, from }) => (
            <div key={label}>
              <Muted>{label}: </Muted>
              {from}
            </div>
          ))}
        </Section>
      )}
    </>
  );
}

function Renamed({ locations }: { locations: AccountMergePreview['renamed'] }): ReactNode {
  if (locations.length === 0) return null;
  const unnamedCount = locations.length - MOST_NAMES_SHOWN;
  return (
    <Section title="Renamed, because both have the name">
      {locations.slice(0, MOST_NAMES_SHOWN).map(({ from, to }) => (
        <div key={from}>
          <Muted>{from} becomes </Muted>
          {to}
        </div>
      ))}
      {unnamedCount > 0 && <Muted>And {unnamedCount.toLocaleString()} more</Muted>}
    </Section>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={2} p="md" bd="1px solid var(--border)" bdrs="sm" fz="sm">
      <Text inherit fw={500}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
