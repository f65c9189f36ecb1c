import { useStore } from 'zustand';
import type { Paper } from '../../../domain/library';
import { useSession } from '../../hooks/useSession';

export const copyLooks = {
  downloaded: { icon: 'checkmark-circle', tone: 'success' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  outdated: { icon: 'refresh-outline', tone: 'warning' },
  waiting: { icon: 'time-outline', tone: 'neutral' },
  absent: { icon: 'cloud-outline', tone: 'neutral' },
} as const;
type CopyState = keyof typeof copyLooks;

/** How some papers stand on this device, taken together. */
export function useCopy(papers: Paper[]): { state: CopyState; held: number; fraction: number } {
  const { media } = useSession();
  const { held: files, progress } = useStore(media.state);
  useStore(media.copies.slots);
  const missing = papers.filter(({ fileKey }) => !files.has(fileKey));
  const held = papers.length - missing.length;
  const fraction = missing.reduce((sum, { fileKey }) => sum + (progress.get(fileKey) ?? 0), held) / papers.length;

  function state(): CopyState {
    if (!missing.length) return papers.length ? 'downloaded' : 'absent';
    if (missing.some(({ fileKey }) => progress.has(fileKey))) return 'downloading';
    if (missing.some((paper) => media.copies.bestFile(paper))) return 'outdated';
    return missing.every((paper) => media.copies.isKept(paper)) ? 'waiting' : 'absent';
  }
  return { state: state(), held, fraction };
}
