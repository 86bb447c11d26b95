import type { ReactNode } from 'react';

export function IncomingShareHandler(): ReactNode {
  return null;
}
