import type { ScreensOf } from '../../navigation/types';
import { PinDetailScreen } from '../scouting/PinDetailScreen';
import { PinEditorScreen, type PinEditorParams } from '../scouting/PinEditorScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { JobEditorScreen, type JobEditorParams } from './JobEditorScreen';
import { RecordActualScreen, type RecordActualParams } from './RecordActualScreen';

export type JobRoutes = {
  JobDetail: { jobId: string };
  JobEditor: JobEditorParams;
  RecordActual: RecordActualParams;
  PinDetail: { pinId: string };
  PinEditor: PinEditorParams;
};

export const jobScreens: ScreensOf<JobRoutes> = {
  JobDetail: JobDetailScreen,
  JobEditor: JobEditorScreen,
  RecordActual: RecordActualScreen,
  PinDetail: PinDetailScreen,
  PinEditor: PinEditorScreen,
};
