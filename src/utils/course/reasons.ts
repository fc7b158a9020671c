/**
 * Why a word has its form. The values may be stored, so none is ever renamed. A reason settles only
 * its own feature: a direct object could still be plural, and a verb's person be in another tense.
 */
export const REASONS = [
  'after-v-na', // в па́рку, на робо́ту
  'preposition-genitive', // до Ки́єва, без цу́кру
  'preposition-instrumental', // з дру́гом
  'preposition-other', // про ма́му, о пе́ршій
  'owner', // у ме́не є
  'after-number', // три столи́, п'ять гри́вень
  'quantity', // бага́то води́
  'absence', // нема́є ча́су
  'of', // ча́шка ка́ви
  'vocative', // Ма́мо!
  'nominative', // a subject, or what is only named
  'direct-object', // п'ю ка́ву
  'genitive-object', // бою́ся соба́к, не п'ю ка́ви
  'dative', // дзвоню́ ма́мі, мені́ хо́лодно
  'instrumental', // ї́ду авто́бусом
  'time', // мину́лого ро́ку, пе́ршого тра́вня
  'agreement', // нова́ кни́жка
  'person', // ми чита́ємо
  'past-gender', // вона́ чита́ла, ми чита́ли
  'infinitive', // хо́чу чита́ти
] as const;
