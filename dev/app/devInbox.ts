export type SentMail = {email: string; requestType: string; oobLink: string};

/** What the dev server's /inbox returns, newest first. */
export type DevInbox = {mails: SentMail[]};
