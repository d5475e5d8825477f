import { useState } from 'react';
import type { ProcedureContent } from '../../domain/procedureContent';
import { useProcedureContent } from '../hooks/useShopState';

/** The procedure as it was on mount, whatever is edited later; undefined once it is deleted. */
export function useContentSnapshot(procedureId: string): ProcedureContent | undefined {
  const storedContent = useProcedureContent(procedureId);
  const [snapshot] = useState(storedContent);
  return storedContent && snapshot;
}
