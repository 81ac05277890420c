import type { ExportStorage } from '@/types/system-device';

import { loadFileSystem, loadSharing } from './lazy-packages';

function getExportDirectory() {
  const { Directory, Paths } = loadFileSystem();
  return new Directory(Paths.cache, 'exports');
}

export const exportStorage: ExportStorage = {
  async createFile(fileName) {
    const file = new (loadFileSystem().File)(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => loadSharing().shareAsync(file.uri, { mimeType: 'text/csv' }),
    };
  },
  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
