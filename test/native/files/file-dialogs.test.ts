import fs from 'node:fs';
import { loadFileAdapters } from './file-modules';

const CANCELLATION = { code: 'OPERATION_CANCELED' };

describe.each(['android', 'ios'] as const)('on %s', platform => {
  let files: Awaited<ReturnType<typeof loadFileAdapters>>;
  let targetPath: string;

  const queuePick = (content: string) =>
    files.RNDocumentPicker.pick.mockResolvedValue([
      {
        uri:
          platform === 'ios'
            ? files.disk.createTemporaryFile('é 1.zip', content)
            : 'content://drive/1',
        name: 'é 1.zip',
        type: 'application/octet-stream',
        size: content.length,
      },
    ]);

  beforeEach(async () => {
    files = await loadFileAdapters(platform);
    targetPath = `${files.fileSystem.temporaryDirectory}/picked`;
  });

  const expectNoCopies = () => {
    expect(files.listCachePaths()).toEqual([
      files.fileSystem.temporaryDirectory,
    ]);
    expect(files.disk.listTemporaryFiles()).toEqual([]);
  };

  it('copies the picked file to targetPath', async () => {
    queuePick('content');
    files.RNDocumentPicker.keepLocalCopy.mockImplementation(async options => [
      {
        status: 'success',
        localUri: files.writeLocalCopy(options.files[0].fileName, 'content'),
      },
    ]);
    expect(await files.dialogs.pickFile(targetPath)).toEqual({
      name: 'é 1.zip',
      sizeBytes: 7,
    });
    expect(fs.readFileSync(targetPath, 'utf8')).toBe('content');
    expectNoCopies();
  });

  it('rejects a copy that resolves with an error, and deletes the partial file', async () => {
    queuePick('content');
    files.RNDocumentPicker.keepLocalCopy.mockImplementation(async options => {
      files.writeLocalCopy(options.files[0].fileName, 'con');
      return [{ status: 'error', copyError: 'ENOSPC' }];
    });
    await expect(files.dialogs.pickFile(targetPath)).rejects.toThrow('ENOSPC');
    expectNoCopies();
  });

  it('delivers an empty file, whose copy reports an error', async () => {
    queuePick('');
    files.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied' },
    ]);
    await files.dialogs.pickFile(targetPath);
    expect(fs.readFileSync(targetPath, 'utf8')).toBe('');
  });

  it('copies nothing if onPicked throws', async () => {
    queuePick('content');
    await expect(
      files.dialogs.pickFile(targetPath, () =>
        Promise.reject(new Error('too large')),
      ),
    ).rejects.toThrow('too large');
    expect(files.RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
    expectNoCopies();
  });

  it('saves a percent-encoded URI, and rejects a save that resolves with an error', async () => {
    const { saveDocument, writeDocuments } = files.RNDocumentPicker;
    expect(await files.dialogs.saveFile('/a b/#1.zip', 'application/zip')).toBe(
      true,
    );
    expect(
      platform === 'ios' ? writeDocuments : saveDocument,
    ).toHaveBeenCalledWith({
      sourceUris: ['file:///a%20b/%231.zip'],
      fileName: '#1.zip',
      mimeType: 'application/zip',
      copy: true,
    });
    writeDocuments.mockResolvedValue([
      { uri: 'saved', error: 'No output stream found' },
    ]);
    await expect(
      files.dialogs.saveFile('/a.zip', 'application/zip'),
    ).rejects.toThrow('No output stream');
  });

  it('reports a canceled pick and a canceled save', async () => {
    const { pick, saveDocument, writeDocuments } = files.RNDocumentPicker;
    [pick, saveDocument, writeDocuments].forEach(method =>
      method.mockRejectedValue(CANCELLATION),
    );
    expect(await files.dialogs.pickFile(targetPath)).toBeNull();
    expect(await files.dialogs.saveFile('/a.zip', 'application/zip')).toBe(
      false,
    );
  });

  it('shares text, one file or several, and resolves when the sheet is dismissed', async () => {
    await files.dialogs.shareContent({
      filePaths: [],
      mimeType: 'image/jpeg',
      text: 'Coin',
    });
    await files.dialogs.shareContent({
      filePaths: ['/é.csv'],
      mimeType: 'text/csv',
    });
    await files.dialogs.shareContent({ filePaths: ['/1.jpg', '/2.jpg'] });
    const uri = 'file:///%C3%A9.csv';
    expect(files.RNShare.open.mock.calls.flat()).toEqual([
      { failOnCancel: false, message: 'Coin' },
      {
        failOnCancel: false,
        type: 'text/csv',
        ...(platform === 'ios' ? { urls: [uri] } : { url: uri }),
      },
      { failOnCancel: false, urls: ['file:///1.jpg', 'file:///2.jpg'] },
    ]);
  });
});
