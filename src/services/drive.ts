export type DriveServices = object;
