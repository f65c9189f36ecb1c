import { paperOf, sheetsOf, type Paper } from '../../domain/library';
import type { FarmView } from './farm-view';
import type { Session } from './session';
import { watchFarms } from './watch-farms';

export const papersOn = (view: FarmView): Paper[] => [
  ...view.table('product').all().flatMap(sheetsOf),
  ...view.table('document').all().map(paperOf),
];

/** Fetches files ahead whenever there is signal, and keeps offline copies up to date, until the returned function is called. */
export function keepPapersFresh({ workspace, media, sync }: Session): () => void {
  const { ahead, copies } = media;
  let papers: Paper[] = [];
  const wantKept = () =>
    ahead.want(
      copies,
      papers.flatMap((paper) => (copies.isKept(paper) ? paper.fileKey : [])),
    );
  // What cannot be tidied now, on a full disk, is tried again at the next change.
  const reconcile = () => void copies.reconcile(papers).catch(() => {});

  ahead.setOnline(sync.state.getState().online);
  const stops = [
    watchFarms(workspace, ['product', 'document'], (views) => {
      papers = views.flatMap(papersOn);
      wantKept();
      reconcile();
    }),
    copies.slots.subscribe(wantKept),
    media.state.subscribe(({ held }, before) => held !== before.held && reconcile()),
    sync.state.subscribe(({ online }) => ahead.setOnline(online)),
    () => ahead.setOnline(false),
  ];
  return () => stops.forEach((stop) => stop());
}
