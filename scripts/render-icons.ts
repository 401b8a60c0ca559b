import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ICONS, renderIcon } from './icons';

const writeIcons = async (): Promise<void> => {
  for (const icon of ICONS) {
    const outputPath = path.join(__dirname, '..', icon.outputPath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await renderIcon(icon));
    console.log(icon.outputPath);
  }
};

writeIcons();
