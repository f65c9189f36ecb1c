import { createContext, use, type Context } from 'react';
import type { Services } from '../services';
import type { Gate } from '../store/session';

export const ServicesContext = createContext<Services | null>(null);
export const GateContext = createContext<Gate | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('A hook was used outside its provider');
  return value;
}

export const useServices = () => useProvided(ServicesContext);

export const useGate = () => useProvided(GateContext);
