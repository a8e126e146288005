import { groupBy } from '@tallyshift/core';

/** Ana S., A. Silva. Scripts without capitals have no initials. */
const FORMS = [
  (name: string) => name.replace(/^(\S+)\s+(?:\S+\s+)*([\p{Lu}\p{Ll}])\S{3,}$/u, '$1 $2.'),
  (name: string) => name.replace(/^([\p{Lu}\p{Ll}])\S*\s+(?:\S+\s+)*(\S+)$/u, '$1. $2'),
];

/** For each name, the first short form that fits nobody else's. A name that has none is left out. */
export function shortNames(names: string[]) {
  const short = new Map<string, string>();
  for (const form of FORMS) {
    for (const [shortened, [name, other]] of groupBy([...new Set(names)], form))
      if (name && !other && !short.has(name)) short.set(name, shortened);
  }
  return short;
}
