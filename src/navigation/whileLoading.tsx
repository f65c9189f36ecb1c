import { Suspense, type ReactNode } from 'react';
import { Busy } from '../components/Blank';

/** A screen layout that stands in while the screen waits for the farm's history. */
export const whileLoading = ({ children }: { children: ReactNode }) => (
  <Suspense fallback={<Busy />}>{children}</Suspense>
);
