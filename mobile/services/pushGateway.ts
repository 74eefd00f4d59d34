import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';

export interface PushMessage {
  notificationId: string;
  organisationId: string;
  kind: NotificationKind;
  refId: string;
  text: string;
}

export interface PushGateway {
  /** Resolves to the device's push token, or to null if push is denied or unavailable. */
  register(): Promise<string | null>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
