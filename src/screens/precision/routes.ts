import type { ScreensOf } from '../../navigation/types';
import { AttachFileScreen } from './AttachFileScreen';
import { ControllerFileScreen } from './ControllerFileScreen';
import { MakeFileScreen } from './MakeFileScreen';

export type PrecisionRoutes = {
  ControllerFile: { fileId: string };
  MakePrescription: { jobId: string };
  AttachControllerFile: { jobId: string };
};

export const precisionScreens: ScreensOf<PrecisionRoutes> = {
  ControllerFile: ControllerFileScreen,
  MakePrescription: MakeFileScreen,
  AttachControllerFile: AttachFileScreen,
};
