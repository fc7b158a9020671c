/** A small course with every kind of file in it, and no mistakes. */

export const LEXICON = 'lexicon/words.yaml';
export const LETTERS = 'units/01-alphabet/letters.yaml';
export const COFFEE = 'units/02-cafe/coffee.yaml';

const MOTIF = '.r.\nrbr\n.r.\n';

const dictations = (from: number, text: string, en: string): string =>
  Array.from(
    { length: 11 - from },
    (_, index) => `  - { id: ${from + index}, dictation: "${text}", en: "${en}", why: Listen. }\n`,
  ).join('');

export const SAMPLE: Record<string, string> = {
  [LEXICON]: `mama:
  uk: ма́ма
  pos: noun
  gender: f
  animate: true
  en: [mum]
  sg: ма́ма, ма́ми, ма́мі, ма́му, ма́мою, ма́мі, ма́мо
  example: Ма́ма там. = Mum is there.
tam: { uk: там, pos: adverb, en: [there], example: Ма́ма там. = Mum is there. }
ya:
  uk: я
  pos: pronoun
  en: [I]
  cases: я, мене́|+ме́не, мені́, мене́|+ме́не, мно́ю, мені́
  example: Я там. = I am there.
kava:
  uk: ка́ва
  pos: noun
  gender: f
  en: [coffee]
  sg: ка́ва, ка́ви, ка́ві, ка́ву, ка́вою, ка́ві, ка́во
  example: Я п'ю ка́ву. = I drink coffee.
pyty:
  uk: пи́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to drink]
  present: п'ю, п'єш, п'є, п'ємо́, п'єте́, п'ють
  past: пив, пила́, пило́, пили́
  imperative: пий, пи́ймо, пи́йте
  example: Я п'ю ка́ву. = I drink coffee.
vdoma: { uk: вдо́ма, pos: adverb, twins: [удо́ма], en: [at home], example: Я вдо́ма. = I am home. }
v: { uk: в, pos: preposition, twins: [у], governs: [loc], en: [in], example: У ме́не. = At mine. }
novyi: { uk: нови́й, pos: adjective, en: [new], example: Нова́ ка́ва. = New coffee. }
dobryi-den: { uk: до́брий день, pos: phrase, en: [hello], example: До́брий день! = Hello! }
`,
  'diagnosis/classes.yaml': 'in: [v]\n',
  'names.yaml': `tom:
  uk: Том
  gender: m
  en: [Tom]
  sg: Том, То́ма, То́мові|То́му, То́ма, То́мом, То́мові, То́ме
`,
  'units/01-alphabet/unit.yaml': 'title: Letters\nsummary: Read.\nlessons: [letters]\n',
  [LETTERS]: `title: First letters
situation: You read.
grammar: objects
steps:
  - letters:
      - { letter: м, sound: m, hint: As in map., example: там = there }
      - { letter: а, sound: a, hint: As in father., example: ма́ма = mum }
  - { id: 1, letter: м, right: m, wrong: [n, w], example: ма́ма = mum, why: It hums. }
  - letters:
      - { letter: т, sound: t, hint: As in stop., example: там = there }
  - words: [mama, tam]
  - { id: 2, sound: t, right: т, wrong: [м, а], example: там = there, why: It taps. }
${dictations(3, 'Ма́ма там.', 'Mum is there.')}`,
  'units/02-cafe/unit.yaml': 'title: Café\nsummary: Order.\nlessons: [coffee]\n',
  [COFFEE]: `title: Coffee
situation: You have a coffee.
grammar: objects
steps:
  - words: [ya, kava, pyty, vdoma, v, novyi, dobryi-den]
  - pattern: What you drink
    text: A word in **-а** ends in **-у**, so ка́ва becomes ка́в**у**.
    examples:
      - Я п'ю ка́ву. = I drink coffee.
  - dialogue: At home
    lines:
      - Ма́ма> До́брий день! = Hello!
      - Том> Ма́мо, я вдо́ма. = Mum, I am home.
  - id: 1
    listen: До́брий день!
    en: Hello!
    wrong: [Я вдо́ма., Ма́ма там.]
    why: It is a greeting.
  - id: 2
    meaning: f> Я вдо́ма.
    en: I am at home.
    wrong: [I am there.]
    why: Вдо́ма is at home.
  - id: 3
    say: Ма́ма в ме́не.
    en: Mum is at my place.
    ask: Where is Mum?
    right: With me
    wrong: [At home]
    why: У ме́не is at my place.
  - id: 4
    fill: Я п'ю _ка́ву_.
    en: I drink coffee.
    wrong:
      ка́ва: That is the dictionary form.
    why: It is the object.
  - id: 5
    tiles: Ма́ма <п'є ~ нову́ ка́ву>.
    en: Mum is drinking the new coffee.
    extra: [п'ю]
    why: Ма́ма takes п'є.
    culture: coffee
  - id: 6
    type: (Я) (пив/пила́) ка́ву.
    en: I drank coffee.
    why: The past has gender.
    mistakes:
      Я пив ка́ва: Ка́ва changes.
${dictations(7, 'Том там.', 'Tom is there.')}`,
  'grammar/objects.yaml': `title: Objects
summary: What you drink.
blocks:
  - text: The object changes.
  - table:
      - " | Subject | Object"
      - coffee | ка́ва | ка́ву
  - examples: [Я п'ю ка́ву. = I drink coffee.]
exercises:
  - { id: 1, fill: Я п'ю _ка́ву_., en: I drink coffee., wrong: [ка́ва], why: An object. }
`,
  'guides/menus.yaml': `title: Menus
summary: Read one.
body: Look for [ка́ву](word:kava).
excerpt: Ма́ма там. = Mum is there.
source: Our own
links:
  - { title: More, url: "https://example.org/menus" }
`,
  'culture/coffee.yaml': `title: Going for coffee
summary: An invitation.
goals: [travel]
body: It takes an hour.
phrases: [Я п'ю ка́ву. = I drink coffee.]
`,
  'seasons/winter.yaml': `title: Winter
summary: Cold.
goals: [culture]
from: 12-24
to: 01-06
body: Stay in.
phrases: [Я вдо́ма. = I am home.]
pages:
  - { title: Indoors, body: It is warm. }
quiz:
  - { id: 1, meaning: Я вдо́ма., en: I am home., wrong: [I am there.], why: At home. }
`,
  'podcasts/ours.yaml': `title: Slow talk
summary: Two voices.
level: A1
publisher: Stezhka
episodes:
  - id: ours-1
    title: At home
    notes: A greeting.
    unit: cafe
    words: [vdoma]
    lines:
      - Ма́ма> До́брий день! = Hello!
      - Том> Ма́мо, я вдо́ма. = Mum, I am home.
`,
  'podcasts/theirs.yaml': `title: Their show
summary: Lessons.
level: A1
publisher: Someone
home: https://example.org
feed: https://example.org/feed
prefix: TS
episodes:
  - { id: theirs-1, number: 1, page: "https://example.org/1", title: One, notes: First., unit: cafe }
`,
  'ids.txt': 'unit alphabet\n',
  'motifs/alphabet.txt': MOTIF,
  'motifs/cafe.txt': MOTIF,
  'motifs/winter.txt': MOTIF,
};
