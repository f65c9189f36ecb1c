import { expect, it } from '@jest/globals';
import { storage } from '../../platform/phone/storage';
import { Shelf } from '../../src/store/shelf';

it('keeps each account’s values apart in AsyncStorage', async () => {
  const shelf = await Shelf.open(storage, 'ann');
  await shelf.keep('draft', { notes: 'first' });
  await shelf.keep('draft', { notes: 'second' });

  expect(await (await Shelf.open(storage, 'ann')).recall('draft')).toEqual({ notes: 'second' });
  expect(await (await Shelf.open(storage, 'bob')).recall('draft')).toBeUndefined();
  expect(await storage.keys()).toHaveLength(1);
});
