// One or two folded words that are never part of an item's name.

const CONJUNCTIONS = [',', ';', '+', '/', 've', 'ile', 'de', 'da', 'bir de', 'birde', 'ayrica', 'sonra'];

const REQUEST_VERBS = [
  ...['al', 'alin', 'alalim', 'alsana', 'aliver', 'alinacak', 'alinsin', 'alir misin', 'alabilir misin'],
  ...['almak', 'almam', 'almamiz', 'almayi', 'unutma', 'ekle', 'ekleyelim', 'ekler misin'],
  ...['lazim', 'gerek', 'gerekiyor', 'bitti', 'bitmis', 'kalmadi', 'kalmamis', 'azaldi', 'yok'],
];

const FILLER_WORDS = [
  ...['listeye', 'listeme', 'alisveris listesine', 'evde', 'eve gelirken', 'gelirken'],
  ...['marketten', 'bakkaldan', 'pazardan', 'manavdan', 'kasaptan', 'firindan'],
  ...['lutfen', 'sey', 'yaklasik', 'biraz', 'birkac', 'bir kac', 'birkac tane'],
];

export const SEPARATOR_WORDS = new Set([...CONJUNCTIONS, ...REQUEST_VERBS, ...FILLER_WORDS]);
