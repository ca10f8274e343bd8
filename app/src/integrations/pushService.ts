/** Already worded in the reader's language. */
export interface PushMessage {
  notificationId: string;
  title: string;
  body: string;
  path: string;
  /** The member tapped it in the system's tray, so its subject opens at once. */
  wasTapped?: boolean;
}

export type PushPermission = 'granted' | 'denied';

/** The receiving half of push. The server holds `send`. */
export interface PushService {
  /** Asks for permission and ties this device to the member. */
  register(userId: string): Promise<PushPermission>;
  /** Unties the device. It runs just before sign-out, while the ID token is still good. */
  unregister(userId: string): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
