import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { trackGroups } from '../../domain/track-groups';

const lettersOf = (word: string) => [...word];

it('holds the same groups as a fresh start, after any additions, removals and moves', () => {
  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray(['', 'a', 'b', 'c', 'ab', 'ba', 'bc', 'abc'])), (lists) => {
      const track = trackGroups(lettersOf);
      // Read afterwards, since a screen that is out of sight goes on holding an earlier result.
      lists.map(track).forEach((groups, index) => {
        for (const letter of 'abc') {
          const expected = lists[index].filter((word) => word.includes(letter));
          assert.deepEqual([...(groups.get(letter) ?? [])].sort(), expected.sort());
        }
      });
    }),
  );
});

it('keeps a group that nothing touched as the same array, even if its items moved along the list', () => {
  const track = trackGroups(lettersOf);
  const [before, after] = [track(['a', 'ab', 'c']), track(['ab', 'c'])];
  assert.deepEqual(
    lettersOf('abc').map((letter) => before.get(letter) === after.get(letter)),
    [false, true, true],
  );
});
