import type { ScreensOf } from '../../navigation/types';
import { JobDetailScreen } from './JobDetailScreen';
import { JobEditorScreen, type JobEditorParams } from './JobEditorScreen';

export type JobRoutes = { JobDetail: { jobId: string }; JobEditor: JobEditorParams };

export const jobScreens: ScreensOf<JobRoutes> = { JobDetail: JobDetailScreen, JobEditor: JobEditorScreen };
