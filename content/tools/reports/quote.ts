/** What a terminal obeys or hides, the quotation mark and its escape, and marks piled on one letter. */
const UNSAFE = /[\p{C}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800"\\]|(?<=\p{M}{2})\p{M}/gu;

const SHORT: Record<string, string> = { '\n': '\\n', '\t': '\\t', '"': '\\"', '\\': '\\\\' };

/** A stranger's text as one quoted line. Runs of spaces shrink, or it could wrap into a row of its own. */
export function quote(text: string): string {
  const safe = text
    .replace(/\p{Zs}+/gu, ' ')
    .replace(UNSAFE, found => SHORT[found] ?? `\\u{${found.codePointAt(0)?.toString(16)}}`);
  return `"${safe}"`;
}
