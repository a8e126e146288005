const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for texts that hold every typed word, whatever their case and accents. */
export function searchFor(typed: string) {
  const words = plain(typed).split(/\s+/);
  return (text: string) => words.every((word) => plain(text).includes(word));
}
