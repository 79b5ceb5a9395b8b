import { useLayoutEffect, useRef, type ReactNode } from 'react';

export function BlobImage({ blob, alt }: { blob: Blob; alt: string }): ReactNode {
  const image = useRef<HTMLImageElement>(null);
  useLayoutEffect(() => {
    const url = URL.createObjectURL(blob);
    image.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);
  return <img ref={image} alt={alt} />;
}
