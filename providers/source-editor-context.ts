import { createContext, useContext } from 'react';

import type { Source } from '@/types/source';

export interface SourceEditor {
  /** Null for a new source. */
  sourceId: string | null;
  otherSources: Source[];
  /** Leaves the editor without the discard confirmation. */
  closeEditor(): void;
}

export const SourceEditorContext = createContext<SourceEditor | null>(null);

export function useSourceEditor(): SourceEditor {
  const editor = useContext(SourceEditorContext);
  if (editor === null) throw new Error('useSourceEditor requires a SourceEditorContext ancestor');
  return editor;
}
