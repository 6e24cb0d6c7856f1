import { Surface } from 'heroui-native/surface';
import { use } from 'react';
import type { ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { IsOnSurfaceContext } from './surfaceLevel';

/** A rounded card whose colour stands out from the page, sheet or card around it. */
export function Card({ className, children, ...props }: ViewProps) {
  const isOnSurface = use(IsOnSurfaceContext);
  return (
    <Surface
      variant={isOnSurface ? 'secondary' : 'default'}
      className={twMerge('gap-3 p-4', className)}
      {...props}
    >
      <IsOnSurfaceContext value={!isOnSurface}>{children}</IsOnSurfaceContext>
    </Surface>
  );
}
