import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MESSAGE_TIMEOUT_MS = 30_000;

function isMatch(message, { to, subject = '' }) {
  if (message.to !== to.toLowerCase()) return false;
  return subject instanceof RegExp
    ? subject.test(message.subject)
    : message.subject.includes(subject);
}

/** Starts an SMTP server on the loopback interface that keeps every message in memory. */
export async function startInbox({ port = 0 } = {}) {
  const messages = [];
  const returnedMessages = new Set();
  const events = new EventEmitter().setMaxListeners(0);

  async function storeMessage(stream, { envelope }) {
    const { subject, text, html, date } = await simpleParser(stream);
    messages.push({ to: envelope.rcptTo[0].address, subject, text, html, date });
    events.emit('message');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
  });
  smtpServer.on('error', (error) => console.error(`Inbox: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  /**
   * Resolves to the oldest matching message that no earlier call has returned.
   * @param {{to: string, subject?: string|RegExp}} filter A string matches part of the subject.
   * @returns {Promise<{to: string, subject: string, text: string, html: string}>}
   */
  async function waitForMessage(filter) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const findMessage = () =>
      messages.find((message) => !returnedMessages.has(message) && isMatch(message, filter));
    while (!findMessage()) {
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No matching message for ${filter.to} within ${MESSAGE_TIMEOUT_MS} ms`);
      });
    }
    const message = findMessage();
    returnedMessages.add(message);
    return message;
  }

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    listMessages: () => [...messages],
    waitForMessage,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
