import type { Alert } from '../../../domain/notifications/alerts';
import { flash } from '../../components/prompts';
import { i18n, languageOf } from '../../i18n';
import type { LocalNotification, NotificationService } from '../../services/notifications';
import { Inbox } from '../../store/inbox';
import type { Session } from '../../store/session';
import { notificationsFor } from './alert-words';

const toast = ({ title, body }: LocalNotification) => flash(`${title}: ${body}`, 'info');

/** Turns a session's pulls into alerts, whether a screen or a background task started them. */
class Announcer {
  readonly inbox: Inbox;
  /** Settles once everything pulled so far has been announced. */
  idle: Promise<unknown> = Promise.resolve();
  private badge: number | undefined;

  constructor(
    private readonly session: Session,
    private readonly service: NotificationService,
  ) {
    this.inbox = new Inbox(session.workspace);
    this.inbox.subscribe(() => this.showBadge());
    session.sync.news.add((news) => this.track(this.inbox.take(news).then((alerts) => this.announce(alerts))));
  }

  /** Whatever the system refuses to show is still under the bell. */
  private track(work: Promise<unknown>) {
    this.idle = Promise.allSettled([this.idle, work]).then(() => {});
  }

  private showBadge() {
    const { unread } = this.inbox;
    if (unread !== this.badge) this.track(this.service.setBadgeCount(unread));
    this.badge = unread;
  }

  private async announce(alerts: Alert[]) {
    if (!alerts.length) return;
    const permission = await this.service.permission();
    if (permission === 'denied') return;
    const { workspace } = this.session;
    const t = i18n.getFixedT(languageOf(workspace.profile.user.locale));
    for (const notification of notificationsFor(t, workspace, alerts)) {
      if (permission === 'granted') await this.service.raise(notification).catch(() => toast(notification));
      else toast(notification);
    }
  }
}

const announcers = new WeakMap<Session, Announcer>();

/** The session's one announcer, which starts listening when it is first asked for. */
export function announcerOf(session: Session, service: NotificationService): Announcer {
  const announcer = announcers.get(session) ?? new Announcer(session, service);
  announcers.set(session, announcer);
  return announcer;
}
