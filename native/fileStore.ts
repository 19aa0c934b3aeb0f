import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/files';

import { deleteTemporaryFiles } from './temporaryFiles';

export const fileStore: FileStore = {
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async readRange(uri, offset, length) {
    const file = new File(uri);
    if (offset >= file.size) return new Uint8Array(0);
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, file.size - offset));
    } finally {
      handle.close();
    }
  },

  async writeBytes(path, bytes) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // Every call here is synchronous, so two writes never use the temporary file at once.
    const temporaryFile = new File(Paths.cache, 'pending-write');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(destination, { overwrite: true });
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  deleteTemporaryFiles,
};
