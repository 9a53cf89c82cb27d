import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './machine.js';

/** Accepts every email and appends it to `inbox`. */
export async function startSmtpServer({ port, inbox }) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { text } = await PostalMime.parse(await buffer(stream));
      inbox.push({ channel: 'email', to: session.envelope.rcptTo[0].address, text: text.trim() });
      callback();
    },
  });
  smtp.listen(port, LOOPBACK);
  await once(smtp.server, 'listening');
  return {
    port: smtp.server.address().port,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
