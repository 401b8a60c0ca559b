import type { Collaborators } from '../collaborators';
import type { ServiceContext } from '../service-context';
import { createFileExporter } from './file-export';
import { createFileSharer } from './file-sharing';
import { writePhotoCopies } from './photo-copies';
import { createGpxPicker } from './gpx-import';
import type { ExchangeService } from './types';

export const createExchangeService = (
  context: ServiceContext,
  collaborators: Collaborators,
): ExchangeService => {
  const { files } = collaborators.dependencies;
  const shareFiles = createFileSharer(files);
  const exportFile = createFileExporter(context, collaborators);
  return {
    shareExport: (target, format, locale, options = {}) =>
      shareFiles(options, directory =>
        exportFile({ target, format, locale, directory }, options),
      ),
    shareFind: (find, options = {}) =>
      shareFiles(options, async directory => ({
        text: find.text,
        mimeType: 'image/*',
        filePaths: await writePhotoCopies(
          files.fileSystem,
          find,
          directory,
          options,
        ),
      })),
    pickGpxFile: createGpxPicker(context, collaborators),
  };
};
