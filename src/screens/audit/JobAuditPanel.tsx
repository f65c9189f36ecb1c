import type { Job } from '../../../domain/records';
import { isApplication } from '../../../domain/spray/record';
import { CorrectionsPanel } from './CorrectionsPanel';
import { JobPaperPanel } from './JobPaperPanel';
import { OverLimitNotice } from './OverLimitNotice';
import { SprayRecordPanel } from './SprayRecordPanel';

/** What an auditor asks of a job: any limit passed, its spray record, its corrections, and a copy on paper. */
export function JobAuditPanel({ job }: { job: Job }) {
  return (
    <>
      <OverLimitNotice job={job} />
      {isApplication(job) && <SprayRecordPanel actual={job} />}
      {job.revisions.length > 0 && <CorrectionsPanel actual={job} />}
      {job.stage !== 'observation' && <JobPaperPanel job={job} />}
    </>
  );
}
