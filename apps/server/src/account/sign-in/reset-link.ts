import type { MailSettings } from '../../settings.ts';

export const resetLink = (publicUrl: string, token: string): string =>
  `${publicUrl}/reset-password?${new URLSearchParams({ token })}`;

export async function mailResetLink(
  { smtpUrl, from }: MailSettings,
  to: string,
  link: string,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(smtpUrl).sendMail({
    from,
    to,
    subject: 'Reset your Swimming Standards Tracker password',
    text: [
      'Open this link to choose a new password. It works once, within 24 hours.',
      link,
      'If you did not ask for it, ignore this message: your password has not changed.',
    ].join('\n\n'),
  });
}
