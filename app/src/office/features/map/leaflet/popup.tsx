import { CloseButton, Group, Stack } from '@mantine/core';
import type { Point } from '@tracking/domain/distance';
import { popup as createPopup } from 'leaflet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useMap, useMapClick } from './leaflet-map.tsx';

const WIDTH_PX = 260;

interface PopupProps {
  point: Point;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted: Leaflet's own ways of closing it are turned off. */
export function Popup({ point: { lat, lng }, label, onClose, children }: PopupProps): ReactNode {
  const map = useMap();
  const [element] = useState(() => document.createElement('div'));
  const [opener] = useState(document.activeElement);
  const dialog = useRef<HTMLDivElement>(null);
  useMapClick(onClose);

  useEffect(() => {
    const popup = createPopup({
      minWidth: WIDTH_PX,
      maxWidth: WIDTH_PX,
      offset: [0, -6],
      autoClose: false,
      closeButton: false,
      closeOnClick: false,
      closeOnEscapeKey: false,
    });
    popup.setLatLng([lat, lng]).setContent(element).addTo(map);
    dialog.current?.focus({ preventScroll: true });

    // Placing it again pans the map, so that a pop-up that has grown is still in view.
    const resizes = new ResizeObserver(() => popup.setLatLng([lat, lng]));
    resizes.observe(element);
    return () => {
      resizes.disconnect();
      popup.remove();
    };
  }, [map, element, lat, lng]);

  function close(): void {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    onClose();
  }

  return createPortal(
    <Group
      ref={dialog}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      align="flex-start"
      gap="xs"
      onKeyDown={({ key }) => {
        if (key === 'Escape') close();
      }}
    >
      <Stack gap="sm" flex={1} miw={0}>
        {children}
      </Stack>
      <CloseButton size={24} iconSize={16} onClick={close} />
    </Group>,
    element,
  );
}
