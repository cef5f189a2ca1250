/** ICAO 9303's spellings. Issuers also write the first four with one letter, so both are kept. */
const TWO_WAYS: Record<string, [long: string, short: string]> = {
  Å: ['AA', 'A'],
  Ä: ['AE', 'A'],
  Æ: ['AE', 'A'],
  Ö: ['OE', 'O'],
  Ø: ['OE', 'O'],
  Ü: ['UE', 'U'],
};

function letters(table: string): Record<string, string> {
  return Object.fromEntries(table.split(' ').map((entry) => [entry.charAt(0), entry.slice(1)]));
}

const ONE_WAY = letters(
  'ẞSS ÞTH ÐD ĐD ŁL ŒOE ĦH ŊN ŦT ƏA ' +
    'АA БB ВV ГG ДD ЕE ЁE ЖZH ЗZ ИI ЙI КK ЛL МM НN ОO ПP РR СS ТT УU ФF ХKH ЦTS ЧCH ШSH ЩSHCH ЪIE ЫY Ь ЭE ЮIU ЯIA ' +
    'ІI ЇI ЄIE ҐG ЎU ЂD ЈJ ЉLJ ЊNJ ЋC ЏDZ ЃG ЌK ЅDZ ' +
    'ΑA ΒV ΓG ΔD ΕE ΖZ ΗI ΘTH ΙI ΚK ΛL ΜM ΝN ΞX ΟO ΠP ΡR ΣS ΤT ΥY ΦF ΧCH ΨPS ΩO',
);

/** Each letter's possible spellings, the ticket's first. Apostrophes vanish; hyphens separate words. */
function spellings(name: string): string[][] {
  const upper = name.normalize('NFC').toUpperCase().replace(/Ο[ΥΎ]/g, 'OU');
  return [...upper.replace(/['’‘`´ʼ.]/g, '')].map((letter) => {
    const bare = letter.normalize('NFKD').replace(/\p{M}/gu, '');
    return TWO_WAYS[letter] ?? [ONE_WAY[letter] ?? ONE_WAY[bare] ?? bare.replace(/[\s\p{Pd}]/gu, ' ')];
  });
}

function spelled(name: string): string {
  return spellings(name)
    .map(([first]) => first)
    .join('');
}

/** A name as a ticket and a passport's machine-readable line spell it: "Bjørn Smith-Ås" is "BJOERN SMITH AAS". */
export function ticketSpelling(name: string): string {
  return spelled(name)
    .replace(/[^A-Z ]/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Whether a ticket can carry the name with no letter lost. */
export function canBeTicketed(name: string): boolean {
  return /^[A-Z ]+$/.test(spelled(name)) && ticketSpelling(name) !== '';
}

/** Whether `plain`, in bare letters, is one of the ways to spell `name`. */
function canSpell(name: string, plain: string): boolean {
  let reached = new Set([0]);
  for (const options of spellings(name)) {
    const ways = options.map((option) => option.replace(/[^A-Z]/g, ''));
    reached = new Set(
      [...reached].flatMap((at) =>
        ways.filter((way) => plain.startsWith(way, at)).map((way) => at + way.length),
      ),
    );
  }
  return reached.has(plain.length);
}

/** A barcode keeps this many characters of a surname. */
export const BARCODE_SURNAME_LENGTH = 18;

/**
 * Reservation systems hold Jørgensen as JOERGENSEN or JORGENSEN, and drop spaces and punctuation as they like.
 * A part of a name never matches, except all that a barcode keeps of a long one.
 */
export function lastNameMatches(typed: string, held: string): boolean {
  const [plainTyped, plainHeld] = [typed, held].map((name) => ticketSpelling(name).replaceAll(' ', ''));
  if (!plainTyped || !plainHeld) return false;
  const shortened = (plain: string): string => plain.replace(/AA+|[AOU]E+/g, (pair) => pair.charAt(0));
  return (
    canSpell(typed, plainHeld) ||
    canSpell(held, plainTyped) ||
    shortened(plainTyped) === shortened(plainHeld) ||
    ticketSpelling(typed) === ticketSpelling(held).slice(0, BARCODE_SURNAME_LENGTH).trim()
  );
}
