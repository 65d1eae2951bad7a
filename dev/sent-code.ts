export interface SentCode {
  to: string;
  code: string;
}

export function readCode(to: string, text: string): SentCode {
  const code = text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`A message to ${to} has no sign-in code`);
  return { to, code };
}
