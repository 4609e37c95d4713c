import nodemailer from 'nodemailer';

const PATIENCE_MS = 4000;

/**
 * @typedef {object} Mailer
 * @property {(mail: {to: string, subject: string, text: string, html: string}) => Promise<void>} send
 */

/** @returns {Mailer} */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS * 2,
  });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from: mailFrom, to: { address: to } });
    },
  };
}
