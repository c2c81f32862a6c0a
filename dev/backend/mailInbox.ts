import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { bindServer, type HttpService, LOOPBACK_HOST, startJsonService } from './network';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

export interface MailInbox extends HttpService {
  smtpUrl: string;
  /** Newest first. A GET request to `url` returns the same list. */
  messages: Mail[];
}

/** Starts an SMTP server that keeps every message in memory and delivers none. */
export async function startMailInbox(httpPort?: number): Promise<MailInbox> {
  const messages: Mail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.unshift({ recipients, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));

  const smtpPort = await bindServer(smtpServer.server);
  const httpService = await startJsonService(async () => ({ status: 200, body: messages }), {
    port: httpPort,
  });

  return {
    url: httpService.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    messages,
    stop: async () => {
      await httpService.stop();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
