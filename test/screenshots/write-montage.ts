import { writeMontage } from './montage';

const [outputPath, ...imagePaths] = process.argv.slice(2);
if (outputPath === undefined || imagePaths.length === 0) {
  throw new Error('Usage: write-montage.ts <output.png> <screenshot.png>...');
}
void writeMontage(imagePaths, outputPath);
