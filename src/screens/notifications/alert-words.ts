import type { TFunction } from 'i18next';
import type { Alert } from '../../../domain/notifications/alerts';
import type { LocalNotification } from '../../services/notifications';
import type { Workspace } from '../../store/workspace';
import { jobTitle } from '../jobs/JobCard';

/** More than this from one pull, as after days without signal, are announced together. */
const MOST_AT_ONCE = 3;

export function wordsFor(t: TFunction, workspace: Workspace, { kind, farmId, jobId, by }: Alert) {
  const view = workspace.view(farmId);
  const job = view?.table('job').get(jobId);
  const members = view?.table('member').all();
  return {
    title: t(`notifications.kinds.${kind}`),
    job: job ? jobTitle(t, job) : '',
    farm: view?.standing.farm.name ?? '',
    person: members?.find((member) => member.userId === by)?.displayName ?? '',
  };
}

/** What the system is asked to show for one farm's new alerts. */
export function notificationsFor(t: TFunction, workspace: Workspace, alerts: Alert[]): LocalNotification[] {
  const together = alerts.length > MOST_AT_ONCE;
  return (together ? alerts.slice(-1) : alerts).map((alert) => {
    const { id, farmId, jobId } = alert;
    const { title, job, farm, person } = wordsFor(t, workspace, alert);
    return together
      ? { id, title: t('notifications.several', { total: alerts.length }), body: farm, target: { farmId } }
      : { id, title, body: [job, farm, person].filter(Boolean).join(' · '), target: { farmId, jobId } };
  });
}
