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

export interface NotificationService {
  /** Starts listening for a session, until the returned function is called. */
  register(link: NotificationLink): () => void;
  onMessage(listener: (message: ServerMessage) => void): () => void;
}

export interface NotificationServices {
  notifications: NotificationService;
}
