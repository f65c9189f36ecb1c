import { expect, it, jest } from '@jest/globals';
import { driveServices } from '../../platform/phone/drive';
import { writeToDrive } from '../../src/screens/precision/write-to-drive';

const mockPick = jest.fn();

// Behaves as Android's content addresses do: the volume prefixes top-level names, and a taken name gets a number.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(name, parent) {
      const wanted = parent && !parent.parent ? parent.name + name : name;
      this.name = parent?.entries.some((entry) => entry.name === wanted) ? `${wanted} (1)` : wanted;
      this.parent = parent;
      this.entries = [];
      parent?.entries.push(this);
    }
    delete() {
      this.parent.entries.splice(this.parent.entries.indexOf(this), 1);
    }
  }
  class File extends Entry {
    write = (content) => void (this.content = content);
    bytes = async () => this.content;
  }
  class Directory extends Entry {
    static pickDirectoryAsync = () => mockPick();
    list = () => [...this.entries];
    createDirectory = (name) => new Directory(name, this);
    createFile = (name, type) => new File(type === 'application/octet-stream' ? name : `${name}.txt`, this);
  }
  return { Directory, File };
});

it('a cancelled picker gives no drive', async () => {
  mockPick.mockRejectedValue(new Error('The file picker was cancelled by the user'));
  expect(await driveServices().pickDrive()).toBeNull();
});

it('task data at the root of an Android drive is found, kept and replaced under its own name', async () => {
  const root = new (jest.requireMock('expo-file-system').Directory)('1A2B-3C4D:');
  root.createDirectory('TASKDATA').createFile('TASKDATA.XML', 'application/octet-stream').write(Uint8Array.of(1));
  mockPick.mockResolvedValue(root);

  const delivery = { folder: ['TASKDATA'], files: { 'TASKDATA.XML': Uint8Array.of(2) } };
  await writeToDrive(await driveServices().pickDrive(), delivery, async () => true);

  expect(
    root.entries.flatMap((folder) => folder.entries.map((file) => `${folder.name}/${file.name}=${file.content}`)),
  ).toEqual(['1A2B-3C4D:TASKDATA/TASKDATA.XML=2', '1A2B-3C4D:TASKDATA-OLD-1/TASKDATA.XML=1']);
});
