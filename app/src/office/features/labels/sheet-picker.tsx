import { Input, Text } from '@mantine/core';
import { labelAt, labelsPerSheet, type Stock } from '@tracking/domain/label-stocks';
import { countOf } from '@tracking/domain/text';
import { useId, type CSSProperties, type ReactNode } from 'react';
import classes from './sheet-picker.module.css';

interface SheetPickerProps {
  stock: Stock;
  firstPosition: number;
  /** How many labels will be printed, once that is known. */
  count: number | undefined;
  onChange: (firstPosition: number) => void;
}

/** The first sheet, drawn to scale, on which to pick where printing starts. */
export function SheetPicker({
  stock,
  firstPosition,
  count = 0,
  onChange,
}: SheetPickerProps): ReactNode {
  const name = useId();
  const perSheet = labelsPerSheet(stock);
  const positions = Array.from({ length: perSheet }, (_, index) => index + 1);
  const lastPosition = firstPosition + count - 1;

  function stateOf(position: number): string {
    if (position < firstPosition) return 'used';
    return position <= lastPosition ? 'printed' : 'spare';
  }

  return (
    <div>
      <Input.Label labelElement="div" mb="xs">
        Start at
      </Input.Label>
      <Input.Description>Pick the first label left on your sheet.</Input.Description>
      <div
        role="radiogroup"
        aria-label="Start at"
        className={classes.sheet}
        style={{ aspectRatio: stock.page.width / stock.page.height }}
      >
        {positions.map((position) => (
          <label
            key={position}
            className={classes.label}
            style={placeOf(stock, position)}
            data-state={stateOf(position)}
          >
            <input
              type="radio"
              name={name}
              aria-label={`Label ${position}`}
              checked={position === firstPosition}
              onChange={() => onChange(position)}
            />
            <span>{position}</span>
          </label>
        ))}
      </div>
      <Text size="xs" c="dimmed" aria-live="polite">
        {count > 0 &&
          `${countOf(count, 'label')} on ${countOf(Math.ceil(lastPosition / perSheet), 'sheet')}`}
      </Text>
    </div>
  );
}

function placeOf(stock: Stock, position: number): CSSProperties {
  const { left, top, width, height } = labelAt(stock, position);
  return {
    left: `${(100 * left) / stock.page.width}%`,
    width: `${(100 * width) / stock.page.width}%`,
    top: `${(100 * top) / stock.page.height}%`,
    height: `${(100 * height) / stock.page.height}%`,
  };
}
