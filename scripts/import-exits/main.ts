import { importExits } from './import-exits';
import { parseOptions, USAGE } from './parse-options';

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options === null) {
    console.log(USAGE);
    return;
  }

  const { entranceCount, updatedStationIds, unchangedStationIds } =
    await importExits(options);
  console.log(`Entrances: ${entranceCount}`);
  console.log(`Rebuilt: ${updatedStationIds.join(', ')}`);
  console.log(`Unchanged: ${unchangedStationIds.join(', ') || 'none'}`);
  console.log(options.isDryRun ? 'Dry run' : `Wrote ${options.stationsPath}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
