import type {NotificationText} from '../../domain/notifications/notification';

export type SentMail = {email: string; requestType: string; oobLink: string};

/** The fields of a Firebase Cloud Messaging message that the inbox shows. */
export type SentPush = {token: string; notification: NotificationText; data: {link: string}};

/** What the dev server's /inbox returns, newest first. */
export type DevInbox = {mails: SentMail[]; pushes: SentPush[]};
