import { Button, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { countOf } from '@tracking/domain/text';
import { useId, useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import type { Selection } from '../../store/use-selection.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { SelectionFrame } from '../../ui/selection-frame.tsx';

type SelectedLocations = Pick<Selection<{ id: string }>, 'rows' | 'clear'>;

export function RouteSelectionBar({ selection }: { selection: SelectedLocations }): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <SelectionFrame status={`${selection.rows.length.toLocaleString()} selected`}>
      <Button variant="default" size="xs" onClick={selection.clear}>
        Clear
      </Button>
      <Button size="xs" onClick={dialog.open}>
        Put on a route
      </Button>
      {isOpen && <SetRouteDialog selection={selection} onClose={dialog.close} />}
    </SelectionFrame>
  );
}

interface SetRouteDialogProps {
  selection: SelectedLocations;
  onClose: () => void;
}

function SetRouteDialog({ selection, onClose }: SetRouteDialogProps): ReactNode {
  const [typed, setTyped] = useState('');
  const routes = useApiQuery('/locations/routes').data?.routes ?? [];
  const suggestionsId = useId();
  const { run, isPending, failure } = useSave(selection.clear);
  const route = typed.trim();
  const locations = countOf(selection.rows.length, 'location');
  const fieldProblem = failure?.fields?.route;

  async function setRoute(api: Api): Promise<string> {
    const locationIds = selection.rows.map(({ id }) => id);
    await api.post('/locations/set-route', { data: { locationIds, route } });
    return `Put ${locations} on ${route === '' ? 'no route' : route}`;
  }

  return (
    <Dialog
      title={`Put ${locations} on a route`}
      submitLabel={route === '' ? 'Put on no route' : 'Put on this route'}
      isSubmitting={isPending}
      problem={fieldProblem ? undefined : (failure?.fields?.locationIds ?? failure?.message)}
      onSubmit={() => run(setRoute)}
      onClose={onClose}
    >
      <TextInput
        label="Route"
        description="Choose a route, or type a name for a new one."
        autoComplete="off"
        list={suggestionsId}
        data-autofocus
        value={typed}
        error={fieldProblem}
        onChange={(event) => setTyped(event.currentTarget.value)}
      />
      <datalist id={suggestionsId}>
        {routes.map((name) => (
          <option key={name} value={name} />
        ))}
      </datalist>
    </Dialog>
  );
}
