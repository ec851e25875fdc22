import { readRecords } from './records';

interface RecordedMail {
  to: string[];
  subject: string;
  body: string;
}

/** Returns the link and the code of the latest mail to `address`. */
export async function readSignInMail(address: string): Promise<{ link: string; code: string }> {
  const mails = await readRecords<RecordedMail>('mail.jsonl');
  const body = mails.filter((mail) => mail.to.includes(address)).at(-1)?.body ?? '';
  const link = /http\S+/.exec(body)?.[0];
  const code = /in the app: (\d+)/.exec(body)?.[1];
  if (!link || !code) throw new Error(`The latest mail to ${address} is not a sign-in mail.`);
  return { link, code };
}
