export const INVITE_CODE_LENGTH = 6;

/** Reads the code from what the user typed or pasted: a code in any case, a link, or a whole invite message. */
export function parseInviteCode(text: string): string {
  const codeText = /\/invite\/([a-z0-9]+)/i.exec(text)?.[1] ?? text;
  return codeText
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH);
}
