import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { markup, paragraph, sendDocument } from '../../server/http/html.js';

const inboxRoutes = messages => async app => {
  const hidden = { schema: { hide: true } };
  app.get('/mail', hidden, async (request, reply) =>
    sendDocument(reply.header('refresh', 3), {
      language: 'en',
      title: `Caught mail (${messages.length})`,
      body: messages
        .map(({ subject, to }, at) =>
          paragraph(markup`<a href="mail/${at}">${subject}</a><br>${to.text}`),
        )
        .reverse(),
    }),
  );
  app.get('/mail/:at', hidden, async (request, reply) => {
    const message = messages[Number(request.params.at)];
    return message
      ? reply.type('text/html; charset=utf-8').send(message.html)
      : reply.callNotFound();
  });
};

/**
 * A real SMTP server on loopback that keeps what it gets in `messages`, and shows it at /dev/mail.
 * Tests may pass smtp-server's own handlers as `smtpOptions`, to make it misbehave.
 */
export const startMailCatcher = async ({ smtpOptions } = {}) => {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) =>
      simpleParser(stream).then(message => {
        messages.push(message);
        done();
      }, done),
    ...smtpOptions,
  });
  // A sender that hangs up is no fault of the catcher's.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    messages,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.address().port}`,
      MAIL_FROM: 'Невен <newsletter@neven.example>',
    },
    routes: inboxRoutes(messages),
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
