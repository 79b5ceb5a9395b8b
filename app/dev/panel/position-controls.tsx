import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { World } from '../../testing/stand-ins/world.ts';

export function PositionControls({ world }: { world: World }): ReactNode {
  const { position, accuracyM, isGpsHanging, isGpsMocked } = useStore(world);

  return (
    <section>
      <h2>Position</h2>
      <div className="row">
        <NumberField
          label="Latitude"
          limit={90}
          value={position.lat}
          onChange={(lat) => world.setState({ position: { ...position, lat } })}
        />
        <NumberField
          label="Longitude"
          limit={180}
          value={position.lng}
          onChange={(lng) => world.setState({ position: { ...position, lng } })}
        />
        <NumberField
          label="Accuracy (m)"
          limit={100_000}
          value={accuracyM}
          onChange={(meters) => world.setState({ accuracyM: meters })}
        />
      </div>
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={isGpsHanging}
            onChange={(event) => world.setState({ isGpsHanging: event.target.checked })}
          />
          GPS gives no fix
        </label>
        <label>
          <input
            type="checkbox"
            checked={isGpsMocked}
            onChange={(event) => world.setState({ isGpsMocked: event.target.checked })}
          />
          An app fakes the position
        </label>
      </div>
    </section>
  );
}

interface NumberFieldProps {
  label: string;
  value: number;
  /** How far the value may be from zero, either way. */
  limit: number;
  onChange: (value: number) => void;
}

function NumberField({ label, value, limit, onChange }: NumberFieldProps): ReactNode {
  // Half-typed text, such as a lone minus sign, stays in the field and goes no further.
  const [typed, setTyped] = useState<string | null>(null);

  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        required
        min={-limit}
        max={limit}
        value={typed ?? value}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.validity.valid) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
}
