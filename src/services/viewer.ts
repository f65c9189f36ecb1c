export type ViewerServices = object;
