export interface PushService {
  /** Starts showing the signed-in user's notifications. False if the user does not allow them. */
  register(): Promise<boolean>;
  /** Calls back with the deep link's path when one is tapped. Returns the way to stop listening. */
  onNotification(open: (link: string) => void): () => void;
  unregister(): Promise<void>;
}
