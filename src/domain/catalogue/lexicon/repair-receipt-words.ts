import { findTerm } from './lexicon';
import { isVariantWord } from './modifier-words';

/** Shorter words, such as `su`, `et` and `bal`, are syllables of too many others. */
const MIN_JOINED_WORD_LENGTH = 4;
const MAX_JOINED_LENGTH = 30;

function splitJoinedWord(word: string): string[] {
  if (word.length > MAX_JOINED_LENGTH || findTerm(word)) return [word];
  for (let index = MIN_JOINED_WORD_LENGTH; index <= word.length - MIN_JOINED_WORD_LENGTH; index += 1) {
    const [modifier, head] = [word.slice(0, index), word.slice(index)];
    const isFood = findTerm(`${modifier} ${head}`)?.food ?? (isVariantWord(modifier) && findTerm(head)?.food);
    if (isFood) return [modifier, head];
  }
  return [word];
}

/** Undoes two habits of cash registers: dropping the space (`TOSTEKMEGI`) and printing the head first (`UN MISIR`). */
export function repairReceiptWords(words: string[]): string[] {
  const [head, modifier, ...otherWords] = words.flatMap(splitJoinedWord);
  if (head === undefined || modifier === undefined) return words;
  const isInverted = findTerm(`${modifier} ${head}`)?.food && !findTerm(`${head} ${modifier}`);
  return isInverted ? [modifier, head, ...otherWords] : [head, modifier, ...otherWords];
}
