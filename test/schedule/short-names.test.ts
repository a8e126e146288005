import { expect, test } from 'vitest';
import { shortNames } from '@/lib/schedule/short-names';

test.each([
  ['Ana Maria Ribeiro, Bob, 李明', 'Ana R., Bob, 李明'],
  ['Ana Silva, Ana Santos, Ana Ribeiro', 'A. Silva, A. Santos, Ana R.'],
  ['Ana Silva, Ana Santos, Abel Silva', 'Ana Silva, A. Santos, Abel S.'],
  ['Ana Maria Silva, Ana Rita Silva', 'Ana Maria Silva, Ana Rita Silva'],
  ['Анна Иванова, محمد الهاشمي', 'Анна И., محمد الهاشمي'],
  ['Ana S., Ana Silva', 'A. S., A. Silva'],
])('%s can be told apart in a narrow column', (team, shown) => {
  const names = team.split(', ');
  const short = shortNames(names);
  expect(names.map((name) => short.get(name) ?? name).join(', ')).toBe(shown);
});
