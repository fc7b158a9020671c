import type { Dictionary } from '../diagnosis/dictionary/Dictionary';

export type Language = 'ukrainian' | 'russian';

const setOf = (words: string) => new Set(words.split(/\s+/));

/** Common Russian that has no letter or ending to give it away, and is not also Ukrainian. */
const RUSSIAN_WORDS = setOf(`что чего чем кто как какой где когда куда откуда почему зачем сколько
  если чтоб потому тоже также только очень еще уж нет вот здесь сюда туда сейчас теперь сегодня
  вчера всегда никогда тогда опять снова потом конечно можно нужно надо нельзя может могу могут
  меня тебя себя мне мной тобой его ему ей него нему ней она они мой моей моего твой твоей твоего
  свой своей всех всем всего ничего никто с со к ко от из привет спасибо пожалуйста здравствуй
  здравствуйте свидания пока извини извините простите хорошо плохо отлично ладно утро утра утром
  вечера вечером ночью спокойной домой дела дело делать сделать есть будет будут хочет хотят хотим
  хотел хотела любит целую обнимаю поздравляю желаю звони позвони позвоню приеду приезжай еду едем
  пойдем пойду понимаю понял поняла понятно говорит сказал знает живет работа работе работу
  работаю время деньги хлеб хлеба кофе бабушка бабушке бабушку дедушка ребенок дети муж жена семья
  человек девушка друзья улица маме папе зовут нравится больше меньше лучше много немного рождения
  счастья здоровья любовь неделю лет`);

const RUSSIAN_SPELLING =
  /^и|[жчшщ]ь|ь[еи]|[^ь]тся$|(?:[иое]е|и[ияю]|[вкнтш]ая|ск(?:ий|ой)|[ое]вать|[аяу][ею]т|аем|аете)$/;

const UKRAINIAN_WORDS = setOf(`що це як але чи дуже дякую добре ласка хто коли чому зараз вже ще
  теж мене вона вони його з треба можна буде вдома додому кохаю`);

const UKRAINIAN_SPELLING = /[іїєґ]|'[яю]|[сцз]ьк|ння$/;

/** The language that a normalized word gives away, if it does. Many words are in both. */
export function languageOf(key: string, dictionary: Dictionary): Language | undefined {
  if (/[ыэъё]/.test(key)) return 'russian';
  if (UKRAINIAN_WORDS.has(key) || UKRAINIAN_SPELLING.test(key)) return 'ukrainian';
  const isRussian = RUSSIAN_WORDS.has(key) || RUSSIAN_SPELLING.test(key);
  return isRussian && !dictionary.has(key) ? 'russian' : undefined;
}

/** The language that most of these are in. A tie is Russian, which must not pass for Ukrainian. */
export function prevailing(languages: readonly (Language | undefined)[]): Language | undefined {
  const count = (name: Language) => languages.filter(language => language === name).length;
  const [russian, ukrainian] = [count('russian'), count('ukrainian')];
  if (russian + ukrainian === 0) return undefined;
  return ukrainian > russian ? 'ukrainian' : 'russian';
}
