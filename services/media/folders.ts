import { Directory, Paths } from 'expo-file-system';

// Built anew on each use and never stored: iOS moves an app's folders when it is updated.

export function ownerFolder(ownerId: string): Directory {
  return new Directory(Paths.document, 'owners', ownerId);
}

/** Where expo-print writes, and where a shared PDF stays for the app that received it. */
export function printFolder(): Directory {
  return new Directory(Paths.cache, 'Print');
}

/** Holds copies that the picker, the manipulator and the printer leave behind. */
export function scratchFolders(): Directory[] {
  return [new Directory(Paths.cache, 'ImagePicker'), new Directory(Paths.cache, 'ImageManipulator'), printFolder()];
}

export function created(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function deleteIfPresent(entry: Pick<Directory, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
