import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { cacheFile } from '@/testing/fakeManipulator';
import { openMediaFiles } from './mediaFiles';

test('a saved image is in the documents folder, for its owner alone', async () => {
  const [mine, theirs] = [openMediaFiles(randomUUID()), openMediaFiles(randomUUID())];
  await mine.save('photo', Uint8Array.of(1, 2, 3));
  const uri = await mine.uri('photo');

  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect([...new File(uri).bytesSync()]).toEqual([1, 2, 3]);
  expect(await mine.ids()).toEqual(['photo']);
  expect([await theirs.uri('photo'), await theirs.uploadBody('photo'), await theirs.ids()]).toEqual([null, null, []]);
});

test('a write that fails half way leaves no image under the id, and can be repeated', async () => {
  const files = openMediaFiles(randomUUID());
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    write.call(this, Uint8Array.of(1));
    throw new Error('No space left');
  });
  await expect(files.save('photo', Uint8Array.of(1, 2))).rejects.toThrow('No space left');
  expect(await files.uri('photo')).toBeNull();

  await files.save('photo', Uint8Array.of(1, 2));
  expect(new File(await files.uri('photo')).size).toBe(2);
});

test('an upload names the file on disk', async () => {
  const files = openMediaFiles(randomUUID());
  const append = jest.spyOn(FormData.prototype, 'append');
  await files.save('photo', Uint8Array.of(1));
  await files.uploadBody('photo');
  expect(append).toHaveBeenCalledWith('file', {
    uri: await files.uri('photo'),
    name: 'photo',
    type: expect.any(String),
  });
});

test("wiping removes the owner's images, PDFs and cached copies, and no other owner's images", async () => {
  const cleared = [jest.spyOn(Image, 'clearMemoryCache'), jest.spyOn(Image, 'clearDiskCache')].map((spy) =>
    spy.mockResolvedValue(true),
  );
  const [mine, theirs] = [openMediaFiles(randomUUID()), openMediaFiles(randomUUID())];
  await Promise.all([mine, theirs].map((files) => files.save('photo', Uint8Array.of(1))));
  const copies = ['Print', 'ImagePicker', 'ImageManipulator'].map((folder) => cacheFile(folder, 'copy'));
  await mine.wipe();

  expect([await mine.ids(), await theirs.ids()]).toEqual([[], ['photo']]);
  expect(copies.filter((uri) => new File(uri).exists)).toEqual([]);
  for (const clear of cleared) expect(clear).toHaveBeenCalled();
});
