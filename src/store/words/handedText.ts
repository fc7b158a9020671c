let handed = '';

/** Passes a text to the reader as it opens. A route's parameter would go into a browser's address. */
export function handToReader(text: string): void {
  handed = text;
}

export const handedText = (): string => handed;
