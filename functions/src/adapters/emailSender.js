import nodemailer from 'nodemailer';

/** @returns {{ send(message: { to: string, subject: string, text: string }): Promise<void> }} */
export function createEmailSender({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
