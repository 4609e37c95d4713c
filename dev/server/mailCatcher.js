import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on this machine that keeps what it is sent, newest first.
 * @param {(message: object) => void | Promise<void>} [onMail] may throw, to refuse the message
 */
export async function startMailCatcher(onMail) {
  const messages = [];

  async function receive(stream, { envelope }) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    const [{ address: to }] = envelope.rcptTo;
    const message = { to, subject, text, code: text.match(/\b\d{6}\b/)?.[0], at: new Date() };
    await onMail?.(message);
    messages.unshift(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
  });
  smtp.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
