import type { Formatters } from '../components/shared/formatters';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
