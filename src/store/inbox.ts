import { alertFor, type Alert } from '../../domain/notifications/alerts';
import type { FarmNews } from '../sync/pull';
import { KeptValue } from './kept-value';
import type { Workspace } from './workspace';

export type InboxAlert = Alert & { read: boolean };

const MOST_ALERTS = 200;

/** What the bell lists, for all of a user's farms, newest first. */
export class Inbox {
  readonly alerts: KeptValue<InboxAlert[]>;

  constructor(private readonly workspace: Workspace) {
    this.alerts = new KeptValue<InboxAlert[]>(workspace.shelf, 'alerts', []);
  }

  /** The alerts of farms that are still on the device. */
  get listed(): InboxAlert[] {
    const farmIds = new Set(this.workspace.keptFarms.map(({ farmId }) => farmId));
    return (this.alerts.state.getState() ?? []).filter(({ farmId }) => farmIds.has(farmId));
  }

  get unread(): number {
    return this.listed.filter(({ read }) => !read).length;
  }

  /** Calls `listener` whenever the list may have changed, until the returned function is called. */
  subscribe = (listener: () => void) => {
    const stops = [this.alerts.state.subscribe(listener), this.workspace.state.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  };

  /** Lists what a pull brought for this user, and gives the alerts that were not listed already. */
  async take(news: FarmNews): Promise<Alert[]> {
    let fresh = this.alertsIn(news);
    if (!fresh.length) return fresh;
    await this.change((listed) => {
      const known = new Set(listed.map(({ id }) => id));
      fresh = fresh.filter(({ id }) => !known.has(id));
      return [...fresh.map((alert) => ({ ...alert, read: false })), ...listed]
        .sort((a, b) => (a.at < b.at ? 1 : -1))
        .slice(0, MOST_ALERTS);
    });
    return fresh;
  }

  /** Marks one job's alerts as read or, with no job, all of them. */
  markRead(jobId?: string) {
    const due = (alert: InboxAlert) => !alert.read && (!jobId || alert.jobId === jobId);
    return this.change((listed) =>
      listed.some(due) ? listed.map((alert) => (due(alert) ? { ...alert, read: true } : alert)) : listed,
    );
  }

  clear() {
    return this.change(() => []);
  }

  /** On a full disk the list still changes, and is stored with the next change. */
  private change(next: (listed: InboxAlert[]) => InboxAlert[]) {
    return this.alerts.change(next).catch(() => {});
  }

  private alertsIn({ farmId, arrivals }: FarmNews): Alert[] {
    const view = this.workspace.view(farmId);
    if (!view) return [];
    const { userId, role } = view.standing.actor;
    const operators = view.table('operator').all();
    const operatorIds = new Set(operators.flatMap((operator) => (operator.userId === userId ? operator.id : [])));
    return arrivals.flatMap(({ before, after }) => alertFor(before, after, { userId, role, operatorIds }) ?? []);
  }
}
