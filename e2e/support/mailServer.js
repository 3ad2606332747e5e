// An SMTP server on loopback that writes each recipient's latest message to a file.
const fs = require('node:fs');
const path = require('node:path');
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const { MAIL_DIRECTORY, PORTS } = require('./environment');

fs.rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(MAIL_DIRECTORY, { recursive: true });

async function storeMessage(stream, session) {
  const [{ address }] = session.envelope.rcptTo;
  fs.writeFileSync(path.join(MAIL_DIRECTORY, encodeURIComponent(address)), await text(stream));
}

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, session, callback) =>
    storeMessage(stream, session).then(() => callback(), callback),
});
// The readiness probe resets its connection, which is an error event here.
server.on('error', (error) => console.log(`SMTP connection error: ${error.message}`));
server.listen(PORTS.smtp, '127.0.0.1');
