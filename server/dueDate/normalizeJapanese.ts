import { applyReplacements, type Replacement } from './ruleTable';

const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_NUMBER_REGEX = /[〇一二三四五六七八九十]+(?![両旦]|半期)/g;

const SPELLING_REPLACEMENTS: Replacement[] = [
  [/しあさって|明明後日/g, '明々後日'],
  [/あさって|みょうごにち/g, '明後日'],
  [/あした|あす|みょうにち|明朝|明晩/g, '明日'],
  [/きょう|本日|今朝|今夜|今晩|今夕|即日/g, '今日'],
  [/こんしゅう/g, '今週'],
  [/さらいしゅう|翌々週/g, '再来週'],
  [/らいしゅう|翌週|次の?週/g, '来週'],
  [/こんげつ|当月/g, '今月'],
  [/翌々月/g, '再来月'],
  [/らいげつ|(?:翌|次の?)月(?!曜)/g, '来月'],
  [/げつよう/g, '月曜'],
  [/かよう/g, '火曜'],
  [/すいよう/g, '水曜'],
  [/もくよう/g, '木曜'],
  [/きんよう/g, '金曜'],
  [/どよう/g, '土曜'],
  [/にちよう/g, '日曜'],
  [/\(([月火水木金土日])\)/g, '$1曜'],
  [/曜[日び]/g, '曜'],
  [/ついたち/g, '1日'],
  [/ひと月/g, '1か月'],
  [/半年/g, '6か月'],
  [/[ヶケヵカ箇]月/g, 'か月'],
  [/いっぱい|一杯|じゅう|(?<=[日週月年])の(?:うち|内)/g, '中'],
  [/あたま|アタマ|初め|始め|はじめ|初頭|早々/g, '頭'],
  [/最初の/g, '第1'],
  [/終わり|おわり/g, '末'],
  [/なかば|中頃|中ごろ|中盤/g, '半ば'],
  [/二三日|[2二][、,~〜][3三]日/g, '数日'],
];

const VAGUE_PHRASES = [
  'なる[はハ早][やヤ]?|ナルハヤ|asap|大?至急|早急|可及的|速やか|(?:今|いま)?すぐ|直ち|ただち|急ぎ|急いで',
  '早め|早く|はやく|早いうち|近日中?|近々|近いうち|そのうち|いずれ|いつか|いつでも|後日(?<!明々?後日)|後ほど|のちほど',
  '^(?:後|あと)で|追って|おいおい|追々|随時|適宜|未定|折を見て',
  '(?:時間|余裕|手)[がの](?:ある|空いた|できた)(?:とき|時|ら)|お?手すきの(?:際|とき|時)',
];

const TIMES_OF_DAY = [
  '\\d{1,2}時(?!間)(?:\\d{1,2}分|半)?(?:前|過ぎ)?|\\d{1,2}:\\d\\d',
  '朝[会礼]|(?:午前|午後|朝|お?昼)(?:イチ|いち|1番?|中|前|過ぎ|休み|のうち)?|正午|夕方|深?夜|晩|の日中',
  '(?:定時|終業|始業|出社|退社|退勤|帰り|帰る|業務終了|営業時間|業務時間|就業時間)(?:時間|時刻|時)?[内前後]?|eod|cob',
];

const PREFIXES = [
  '遅くとも|おそくとも|遅くても|できれば|出来れば|可能なら|可能であれば|なるべく|できるだけ|出来るだけ|できる限り',
  'なんとか|何とか|どうにか|せめて|最短で?|最長で?|最大で?',
  '必ず|絶対に?|最悪|最低でも|一旦|いったん|とりあえず|だいたい|大体|およそ|約|期限|期日|納期|締め?切り?|は|で|に',
];

const SUFFIXES = [
  'まで|迄|に|は|で|も|を|が|と|して|大丈夫|結構|です|ね|かな|なんとか|何とか|必ず|お願い(?:いた)?します',
  '目処|目途|めど|メド|目安|目標|予定|期限|締め?切り?|締め|〆切?|必着|厳守|頃|ごろ|ころ|あたり|くらい|ぐらい',
];

const VAGUE_PHRASE_REGEX = new RegExp(VAGUE_PHRASES.join('|'), 'g');
const TIME_OF_DAY_REGEX = new RegExp(TIMES_OF_DAY.join('|'), 'g');

const AFFIX_REPLACEMENTS: Replacement[] = [
  // A separator between digits stays, so that 1、2日 does not become 12日.
  [/(?<!\d)[\s、,]|[\s、,](?!\d)|こ?の|[。!?()「」]/g, ''],
  // 3日で and 10日くらいで are durations, whereas 3日まで and 20日で are days of the month.
  [/^(\d日)で$/, '$1後'],
  [/^(\d+日)[くぐ]らいで$/, '$1後'],
  [new RegExp(`^(?:${PREFIXES.join('|')})+`), ''],
  [new RegExp(`(?:${SUFFIXES.join('|')})+$`), ''],
];

/** Converts both 二十五 and 二〇二七. */
function convertKanjiNumber(kanjiNumber: string): string {
  const digits = kanjiNumber.replace(/[^十]/g, digit => String(KANJI_DIGITS.indexOf(digit)));
  const [tens, ones] = digits.split('十');
  return ones === undefined ? digits : `${tens || 1}${ones || 0}`;
}

/**
 * Reduces NFKC `text` to the words that name a day, in one spelling and with numbers as digits:
 * 遅くとも来週の金曜日の三時までに becomes 来週金曜. A vague phrase becomes "".
 */
export function normalizeJapanese(text: string): string {
  const phrase = applyReplacements(text, SPELLING_REPLACEMENTS)
    .replace(VAGUE_PHRASE_REGEX, '')
    .replace(KANJI_NUMBER_REGEX, convertKanjiNumber);
  const withoutTime = phrase.replace(TIME_OF_DAY_REGEX, '');
  const dayPhrase = applyReplacements(withoutTime, AFFIX_REPLACEMENTS);
  if (dayPhrase || withoutTime === phrase) {
    return dayPhrase;
  }
  return phrase.includes('朝') ? '朝' : '今日';
}
