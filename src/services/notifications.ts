/** What a NotificationService needs from the signed-in session. */
export interface NotificationLink {
  serverUrl: string;
  accessToken(): string;
  renewToken(): Promise<void>;
  /** The farms kept on this device, each with the cursor of its last pull. */
  farms(): { farmId: string; cursor: string | undefined }[];
}

/** A farm changed on the server. With no `farmId`, anything may have. */
export interface ServerMessage {
  farmId?: string;
}

/** Where a tap leads: to a job or, with none, to the list of notifications. */
export type NotificationTarget = { farmId: string; jobId?: string };

export interface LocalNotification {
  /** A later notification with the same id takes this one's place. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export interface NotificationService {
  /** Starts listening for a session, until the returned function is called. */
  register(link: NotificationLink): () => void;
  onMessage(listener: (message: ServerMessage) => void): () => void;
  /** Repeats the bell's count on the app's icon, where the system allows. */
  setBadgeCount(count: number): Promise<void>;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Leads to where a refusal can be undone. A browser has no way there. */
  openSettings?(): Promise<void>;
  raise(notification: LocalNotification): Promise<void>;
  /** Reports each tap on a notification, including one that started the app. */
  onOpen(listener: (target: NotificationTarget) => void): () => void;
  dismissAll(): Promise<void>;
}

export interface NotificationServices {
  notifications: NotificationService;
}
