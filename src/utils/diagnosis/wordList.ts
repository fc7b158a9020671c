/** Lets a long list of words be written as running text. */
export const wordList = (text: string): string[] => text.trim().split(/\s+/);
