import type { Mail } from '../mail/mailer';

export function codeMail(to: string, code: string, minutes: number): Mail {
  const intro = 'Enter this code in Forelook to sign in:';
  const outro = `It works once, for ${minutes} minutes. If you didn't ask for it, you can ignore this email.`;
  return {
    to,
    subject: `${code} is your Forelook code`,
    text: `${intro}\n\n${code}\n\n${outro}\n`,
    html: `<div style="font:16px/1.5 system-ui,sans-serif;max-width:420px;margin:24px auto">
<p>${intro}</p>
<p style="font-size:36px;font-weight:700;letter-spacing:6px;border-left:4px solid #F2A067;padding-left:16px">${code}</p>
<p>${outro}</p>
</div>`,
  };
}
