import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { PhotoViewProps } from '../../src/phone/device/device.ts';

const SIZE = { width: 1200, height: 1600 };

/** It sees a brewer on a counter, in another colour each time that it is opened. */
export function DrawnCamera({ onReady }: PhotoViewProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const start = useEffectEvent(() => {
    const pen = canvas.current?.getContext('2d');
    if (!pen) return;
    drawBrewer(pen, Math.random() * 360);
    onReady(() => jpegOf(pen.canvas));
  });
  useEffect(() => start(), []);

  return <canvas ref={canvas} className="drawn-camera" {...SIZE} />;
}

async function jpegOf(canvas: HTMLCanvasElement): Promise<ArrayBuffer> {
  const response = await fetch(canvas.toDataURL('image/jpeg', 0.7));
  return response.arrayBuffer();
}

function drawBrewer(pen: CanvasRenderingContext2D, hue: number): void {
  const paint = `hsl(${hue} 40% 36%)`;
  const parts = {
    wall: { color: '#e4ddd2', x: 0, y: 0, width: 1200, height: 1240, radius: 0 },
    counter: { color: '#8a6644', x: 0, y: 1240, width: 1200, height: 360, radius: 0 },
    body: { color: paint, x: 280, y: 340, width: 640, height: 930, radius: 48 },
    display: { color: '#bfe3f2', x: 360, y: 420, width: 300, height: 110, radius: 16 },
    button: { color: '#f2c94c', x: 740, y: 425, width: 100, height: 100, radius: 50 },
    recess: { color: '#20242b', x: 360, y: 620, width: 480, height: 540, radius: 24 },
    basket: { color: '#b9bec6', x: 470, y: 620, width: 260, height: 120, radius: 16 },
    pot: { color: '#dfe6ea', x: 450, y: 830, width: 300, height: 330, radius: 60 },
    coffee: { color: '#4b2e1b', x: 470, y: 970, width: 260, height: 170, radius: 44 },
  };

  for (const { color, x, y, width, height, radius } of Object.values(parts)) {
    pen.fillStyle = color;
    pen.beginPath();
    pen.roundRect(x, y, width, height, radius);
    pen.fill();
  }
}
